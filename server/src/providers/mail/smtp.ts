import { isLoopback } from '../../core/app-urls';
import type { Settings } from '../../core/settings';

const TIMEOUT_MS = 20_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Sends through the operator's own relay. */
export async function sendMail(relay: NonNullable<Settings['mail']>, { to, ...mail }: Mail): Promise<void> {
  const { createTransport } = await import('nodemailer');
  // A password leaves this machine only over TLS.
  const requireTLS = new URL(relay.url).username !== '' && !isLoopback(relay.url);
  const transport = createTransport({
    url: relay.url,
    requireTLS,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  // As an object, the recipient is never read as a list of addresses.
  await transport.sendMail({ ...mail, from: relay.from, to: { name: '', address: to } });
}

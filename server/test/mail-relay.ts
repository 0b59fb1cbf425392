import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** An SMTP relay on loopback, which keeps each mail's recipients and its first link. */
export async function startMailRelay(port: number) {
  const mails: { to: string[]; link: string }[] = [];
  const relay = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const unfolded = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), link: /http:\S+/.exec(unfolded)![0] });
      done();
    },
  });
  await once(relay.listen(port, '127.0.0.1'), 'listening');
  return { mails, stop: () => new Promise<void>((closed) => relay.close(closed)) };
}

import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { reservePort } from '../../../../test/ports';
import { sendMail } from '../smtp';

/** It reaches this machine's relay, but isn't one of loopback's names. */
const REMOTE = '0.0.0.0';

it.each([
  [REMOTE, false, []],
  [REMOTE, true, ['encrypted']],
  ['127.0.0.1', false, ['clear']],
])('to a relay at %s whose STARTTLS is %s, the password goes %j', async (host, startTls, expected) => {
  const logins: string[] = [];
  const relay = new SMTPServer({
    disabledCommands: startTls ? [] : ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: (_auth, { secure }, done) => done(null, { user: logins.push(secure ? 'encrypted' : 'clear') }),
  });
  const port = await reservePort();
  await once(relay.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());

  // The test relay's certificate is self-signed.
  const url = `smtp://user:secret@${host}:${port}?tls.rejectUnauthorized=false`;
  const sent = sendMail({ url, from: 'care@example.com' }, { to: 'ada@example.com', subject: 'Hi', text: 'Hi' });
  if (expected.length > 0) await sent;
  else await expect(sent).rejects.toThrow('STARTTLS');
  expect(logins).toEqual(expected);
});

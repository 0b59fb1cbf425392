import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import getPort from 'get-port';

/** Below the range from which the system picks ports for outgoing connections. */
const TEST_PORTS = [20_000, 30_000] as const;

/** A TCP port that no other test process will pick: this one holds the same UDP port as a lock until it exits. */
export async function reservePort(): Promise<number> {
  for (;;) {
    const port = randomInt(...TEST_PORTS);
    const lock = createSocket('udp4').unref();
    const isLocked = await once(lock.bind(port, '127.0.0.1'), 'listening').then(Boolean, () => false);
    if (isLocked && (await getPort({ port, host: '127.0.0.1' })) === port) return port;
    lock.close();
  }
}

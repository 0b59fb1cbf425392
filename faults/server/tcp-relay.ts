import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** Forwards TCP connections to a service on loopback, and can break them. Returns the service's URL through it. */
export async function startRelay(serviceUrl: string) {
  const sockets = new Set<Socket>();
  const silent = new Set<Socket>();
  let replyBudget = Infinity;

  const relay = createServer({ allowHalfOpen: true }, (client) => {
    const service = connect(Number(new URL(serviceUrl).port), '127.0.0.1');
    for (const [from, to] of [
      [client, service],
      [service, client],
    ] as const) {
      sockets.add(from.on('error', () => undefined));
      from.on('end', () => silent.has(from) || to.end());
      from.on('data', (bytes) => {
        if (silent.has(from) || to.writableEnded) return;
        to.write(from === service ? bytes.subarray(0, replyBudget) : bytes);
        if (from === service && (replyBudget -= bytes.length) <= 0) to.end();
      });
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    relay.close();
    sockets.forEach((socket) => socket.destroy());
  });

  return {
    url: serviceUrl.replace(/:\d+/, `:${(relay.address() as AddressInfo).port}`),
    /** The open connections pass nothing more, and stay open at both ends. New ones work. */
    silence: () => sockets.forEach((socket) => silent.add(socket)),
    /** Closes the connection after this many more bytes of replies, as a service that stops does. */
    closeAfter: (bytes: number) => void (replyBudget = bytes),
  };
}

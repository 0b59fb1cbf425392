import { setImmediate } from 'node:timers/promises';

let lastTurn = Promise.resolve();

/** All paced streams together pass one chunk in each turn of the event loop, which leaves room for other requests. */
export async function* paced(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  for await (const chunk of chunks) {
    await (lastTurn = lastTurn.then(() => setImmediate()));
    yield chunk;
  }
}

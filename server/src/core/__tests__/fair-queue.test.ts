import { expect, it } from 'vitest';

import { fairQueue } from '../fair-queue';

async function orderOf(tasks: [client: string, priority: number][]) {
  const queue = fairQueue([{}]);
  const order = [];
  await Promise.all(
    tasks.map(([client, priority]) => queue.run(client, priority, async () => order.push(client + priority))),
  );
  return order.join(' ');
}

it('gives clients turns', async () => {
  expect(await orderOf([...'aaaabbc'].map((client) => [client, 0]))).toBe('a0 b0 c0 a0 b0 a0 a0');
});

it('runs the most urgent task next', async () => {
  expect(await orderOf([2, 2, 1, 0].map((priority) => ['a', priority]))).toBe('a2 a0 a1 a2');
});

it('keeps a worker free of a client whose task hangs, and goes on after a failure', async () => {
  const queue = fairQueue([{}, {}]);
  for (let count = 0; count < 3; count++) void queue.run('slow', 0, () => new Promise(() => {}));
  await expect(queue.run('other', 1, () => Promise.reject(new Error('Failed')))).rejects.toThrow('Failed');
  expect([await queue.run('other', 1, async () => 'done'), queue.waitingFor('slow')]).toEqual(['done', 2]);
});

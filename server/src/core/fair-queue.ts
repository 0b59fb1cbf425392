interface Task<Worker> {
  client: string;
  priority: number;
  start: (worker: Worker) => Promise<void>;
}

/**
 * Shares workers between clients. The lowest `priority` goes first, and among equals the client served longest ago.
 * A client runs one task at a time, so that its slowest task leaves the other workers free.
 */
export function fairQueue<Worker>(workers: Worker[]) {
  const idle = [...workers];
  const waiting: Task<Worker>[] = [];
  const busyClients = new Set<string>();
  /** Holds only clients with tasks waiting. */
  const lastTurn = new Map<string, number>();
  let turns = 0;

  const waitingFor = (client: string) => waiting.filter((task) => task.client === client).length;
  const byTurn = (one: Task<Worker>, other: Task<Worker>) =>
    one.priority - other.priority || (lastTurn.get(one.client) ?? 0) - (lastTurn.get(other.client) ?? 0);

  function startNext() {
    const [task] = idle.length > 0 ? waiting.filter(({ client }) => !busyClients.has(client)).sort(byTurn) : [];
    // The worker that was used last is still warm.
    const worker = task && idle.pop();
    if (!task || !worker) return;
    waiting.splice(waiting.indexOf(task), 1);
    busyClients.add(task.client);
    void task.start(worker).then(() => {
      idle.push(worker);
      busyClients.delete(task.client);
      if (waitingFor(task.client) > 0) lastTurn.set(task.client, ++turns);
      else lastTurn.delete(task.client);
      startNext();
    });
    startNext();
  }

  return {
    waitingFor,
    run: <Result>(client: string, priority: number, work: (worker: Worker) => Promise<Result>) =>
      new Promise<Result>((resolve, reject) => {
        if (!lastTurn.has(client)) lastTurn.set(client, ++turns);
        waiting.push({ client, priority, start: (worker) => work(worker).then(resolve, reject) });
        startNext();
      }),
  };
}

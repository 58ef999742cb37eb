export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export type TaskQueues = {
  /** Creates a queue that runs its tasks one at a time, in order. */
  createQueue: () => Enqueue;
  /** Resolves when every queue is empty. */
  waitUntilIdle: () => Promise<void>;
};

export function createTaskQueues(): TaskQueues {
  const unfinishedTasks = new Set<Promise<unknown>>();

  function createQueue(): Enqueue {
    let lastTask: Promise<unknown> = Promise.resolve();
    return (task) => {
      const result = lastTask.then(task);
      // Nothing awaits the task of a signal, so a failure is logged here. The queue goes on.
      const settledTask: Promise<unknown> = result
        .catch((error: unknown) => console.warn('Queued task failed', error))
        .then(() => unfinishedTasks.delete(settledTask));
      unfinishedTasks.add(settledTask);
      lastTask = settledTask;
      return result;
    };
  }

  async function waitUntilIdle(): Promise<void> {
    while (unfinishedTasks.size > 0) await Promise.all(unfinishedTasks);
  }

  return { createQueue, waitUntilIdle };
}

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
      // The caller receives a failure through `result`; the queue goes on with the next task.
      const settledTask: Promise<unknown> = result
        .catch(() => undefined)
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

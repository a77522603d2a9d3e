type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that runs tasks one at a time, in order. A rejected task stops no other. */
export function createTaskQueue(): EnqueueTask {
  let lastRun: Promise<void> = Promise.resolve();

  return (task) => {
    lastRun = lastRun.then(task, task);
    return lastRun;
  };
}

export type EnqueueTask = (runTask: () => Promise<void>) => void;

/** Returns a function that runs tasks one after another. A failed task goes to `onError` and does not stop the next. */
export function createTaskQueue(onError: (error: unknown) => void): EnqueueTask {
  let lastTask = Promise.resolve();
  return (runTask) => {
    lastTask = lastTask.then(runTask).catch(onError);
  };
}

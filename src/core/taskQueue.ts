export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): TaskQueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    // The previous task's own caller receives its failure.
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}

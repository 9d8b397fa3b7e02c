/** Returns a function that runs its asynchronous `task` after all earlier ones have settled, and returns its result. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller handles a rejection of `result`. Later tasks must still run.
    lastTask = result.catch(() => {});
    return result;
  };
}

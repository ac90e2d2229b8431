/** Returns a function that runs async tasks one at a time, in call order, and returns each task's result. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    tail = result.catch(() => {});
    return result;
  };
}

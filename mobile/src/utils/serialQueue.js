/** Returns `enqueue(task)`, which runs async tasks one at a time and settles as the task does. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const result = tail.then(() => task());
    tail = Promise.allSettled([result]);
    return result;
  };
}

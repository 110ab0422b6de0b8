/** Returns a function that runs its tasks one at a time, in order. A failed task does not stop the next. */
export function createSerialRunner(): (task: () => Promise<void>) => Promise<void> {
  let previousRun: Promise<unknown> = Promise.resolve();
  return (task) => {
    const run = previousRun.then(task);
    previousRun = run.catch(() => undefined);
    return run;
  };
}

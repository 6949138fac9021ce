/** Gives a function that runs the tasks handed to it one after another. */
export function inTurn() {
  let last = Promise.resolve();
  return (task) => (last = last.then(task, task));
}

/** Makes `task` never overlap itself. Calls made during a run share one more run, which sees all that they did. */
export function oneAtATime(task) {
  const turn = inTurn();
  let next = null;
  return () =>
    (next ??= turn(() => {
      next = null;
      return task();
    }));
}

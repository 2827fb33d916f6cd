const lastTasks = new Map<string, Promise<unknown>>();

/** Runs the tasks of one name in turn. One that fails doesn't hold up the next. */
export function exclusive<T>(name: string, task: () => Promise<T>): Promise<T> {
  const turn = (lastTasks.get(name) ?? Promise.resolve()).then(task, task);
  lastTasks.set(name, turn);
  return turn;
}

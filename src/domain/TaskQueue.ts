/** Runs asynchronous tasks one at a time, in order. A task that awaits a later task of the same queue deadlocks. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}

/** Runs tasks one at a time, in order. A task that rejects does not stop the next. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A task must not await another task of the same queue, which would deadlock. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Also waits for tasks that running tasks enqueue. */
  async waitUntilIdle(): Promise<void> {
    let awaitedTask;
    do {
      awaitedTask = this.lastTask;
      await awaitedTask;
    } while (awaitedTask !== this.lastTask);
  }
}

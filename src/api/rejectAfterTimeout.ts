export class TimeoutError extends Error {
  constructor(timeoutMilliseconds: number) {
    super(`The call timed out (timeoutMilliseconds=${timeoutMilliseconds}).`);
  }
}

/** Settles as `promise` does, or rejects after `timeoutMilliseconds`. The work is not cancelled. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMilliseconds: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new TimeoutError(timeoutMilliseconds)),
      timeoutMilliseconds,
    );
    promise.finally(() => clearTimeout(timeout)).then(resolve, reject);
  });
}

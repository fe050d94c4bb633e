/** Rejects with `createError()` unless `promise` settles within `timeoutMs`. A later result is discarded. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  createError: () => Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createError()), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

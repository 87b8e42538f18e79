/** Resolves to 'timed_out' if `promise` is still pending after `timeoutMs`. It is not cancelled. */
export function awaitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | 'timed_out'> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('timed_out'), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Settles as `promise` does, or resolves with null after `timeoutMs`. */
export function waitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve(null), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

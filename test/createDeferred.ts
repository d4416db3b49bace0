/** A handler that awaits `promise` responds only after the test calls `resolve`. */
export function createDeferred() {
  let resolve: () => void;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve: () => resolve() };
}

/** Returns a function through which concurrent calls with the same `key` share one operation. */
export function createSingleFlight<Result>() {
  const promisesByKey = new Map<string, Promise<Result>>();
  return (key: string, operation: () => Promise<Result>): Promise<Result> => {
    const promise = promisesByKey.get(key) ?? operation().finally(() => promisesByKey.delete(key));
    promisesByKey.set(key, promise);
    return promise;
  };
}

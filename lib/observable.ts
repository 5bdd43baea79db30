/** Creates a mutable value with the `subscribe` and `get` functions that `useSyncExternalStore` takes. */
export function createObservable<Value>(initialValue: Value) {
  let value = initialValue;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(nextValue: Value) {
      value = nextValue;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

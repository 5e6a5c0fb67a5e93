export type Subscribe = (listener: () => void) => () => void;

export function createObservable<Value>(initialValue: Value) {
  const listeners = new Set<() => void>();
  let value = initialValue;

  const subscribe: Subscribe = (listener) => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };

  function setValue(nextValue: Value) {
    if (nextValue === value) return;
    value = nextValue;
    listeners.forEach((listener) => listener());
  }

  return { getValue: () => value, setValue, subscribe };
}

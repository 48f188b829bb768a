/** A value that notifies listeners when it is replaced. Services publish their state with it. */
export interface Observable<Value> {
  getValue(): Value;
  /** Returns the function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}

interface MutableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

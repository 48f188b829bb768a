import { useSyncExternalStore } from "react";
import type { Observable } from "@/utils/observable";

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Re-renders only when the selection changes. `select` returns a primitive or an existing object, never a new one. */
export function useObservableSelector<Value, Selection>(
  observable: Observable<Value>,
  select: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getValue()));
}

import { useEffect, useState } from 'react';

// At most one drag is in progress across all sliders, because each edit applies to the state from before it began.
let endActiveDrag: (() => void) | null = null;
const deferredTasks = new Set<() => void>();

/** Ends the drag in progress, if any. `endDrag` must call `unregisterDrag`. */
export function registerDrag(endDrag: () => void): void {
  endActiveDrag?.();
  endActiveDrag = endDrag;
}

export function unregisterDrag(): void {
  endActiveDrag = null;
  deferredTasks.forEach((task) => task());
  deferredTasks.clear();
}

/** Runs `task` now, or at the end of the drag in progress. Returns a function that cancels it. */
function runAfterDrag(task: () => void): () => void {
  if (endActiveDrag) deferredTasks.add(task);
  else task();
  return () => deferredTasks.delete(task);
}

/** Follows `value`, except during a drag. For what nobody can use until then, such as a screen reader's label. */
export function useSettledValue<Value extends string | number | boolean>(value: Value): Value {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => runAfterDrag(() => setSettledValue(value)), [value]);
  return settledValue;
}

/** Follows `value`, but does not rise during a drag. For a fitted font size, which would otherwise flicker. */
export function useDragMinimum(value: number): number {
  const [minimum, setMinimum] = useState(value);
  if (value < minimum) setMinimum(value);
  useEffect(() => runAfterDrag(() => setMinimum(value)), [value]);
  return minimum;
}

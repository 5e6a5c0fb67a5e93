import { useRef } from 'react';

/** Returns a function that runs `action` unless an earlier one is still pending, so that a double tap acts once. */
export function useExclusiveAction() {
  const isPending = useRef(false);

  return function runExclusively(action: () => Promise<unknown>) {
    if (isPending.current) return;
    isPending.current = true;
    void action().finally(() => {
      isPending.current = false;
    });
  };
}

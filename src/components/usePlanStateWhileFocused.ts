import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useStorage, type PlanState } from '../storage';

function subscribeToNothing() {
  return () => {};
}

/** The current plan, for a screen that must do no work while another screen edits the draft. */
export function usePlanStateWhileFocused(): PlanState {
  const storage = useStorage();
  return useSyncExternalStore(
    useIsFocused() ? storage.subscribeToPlanState : subscribeToNothing,
    storage.getPlanState,
  );
}

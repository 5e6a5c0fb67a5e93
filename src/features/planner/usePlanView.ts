import isEqual from 'fast-deep-equal';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { useStorage, type PlanState } from '../../storage';
import type { PlanSubscription } from './planSubscriptions';

/** Selects plain data from the plan, and re-renders only when that data differs by value. */
export function usePlanView<View>(selectView: (state: PlanState) => View, subscribe: PlanSubscription): View {
  const storage = useStorage();
  return useSyncExternalStoreWithSelector(subscribe, storage.getPlanState, null, selectView, isEqual);
}

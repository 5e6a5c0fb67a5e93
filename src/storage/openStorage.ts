import type { Services } from '../services/Services';
import { createBackupOperations, type BackupOperations } from './backup/createBackupOperations';
import type { Subscribe } from './createObservable';
import { createProfileOperations, type ProfileOperations } from './createProfileOperations';
import { createSettingsOperations, type SettingsOperations } from './createSettingsOperations';
import { createTaskQueue } from './createTaskQueue';
import { openDraftStore, type DraftStore } from './openDraftStore';
import { openSavedStore } from './openSavedStore';
import { createPlanState, type PlanState } from './planState';
import { getRuleSet, hasUnsavedChanges, type SavedState } from './savedState';

export interface Storage extends ProfileOperations, SettingsOperations, BackupOperations {
  draft: DraftStore;
  getSavedState(): SavedState;
  subscribeToSavedState: Subscribe;
  getPlanState(): PlanState;
  /** The listener runs after every change to the draft or the saved state. */
  subscribeToPlanState: Subscribe;
  hasUnsavedChanges(): boolean;
}

/** Rejects if the database cannot be read. No write is possible before both stores have loaded. */
export async function openStorage({
  persistence,
  clock,
  idGenerator,
}: Pick<Services, 'persistence' | 'clock' | 'idGenerator'>): Promise<Storage> {
  const saved = await openSavedStore(persistence);
  const draft = await openDraftStore(persistence, saved.getState());
  const context = { saved, draft, enqueueTask: createTaskQueue(), clock, idGenerator };
  let planState: PlanState | undefined;

  return {
    ...createProfileOperations(context),
    ...createSettingsOperations(context),
    ...createBackupOperations(context),
    draft,
    getSavedState: saved.getState,
    subscribeToSavedState: saved.subscribe,
    getPlanState() {
      const { input } = draft.getDraft();
      const ruleSet = getRuleSet(saved.getState());
      if (planState?.input !== input || planState.ruleSet !== ruleSet)
        planState = createPlanState(input, ruleSet);
      return planState;
    },
    subscribeToPlanState(listener) {
      const unsubscribers = [draft.subscribe(listener), saved.subscribe(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    hasUnsavedChanges: () => hasUnsavedChanges(saved.getState(), draft.getDraft()),
  };
}

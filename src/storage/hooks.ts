import { useSyncExternalStore } from 'react';
import { BUILT_IN_RULE_SET, type Profile, type RuleSet } from '../domain';
import type { UnreadableReason } from './formats/decoding';
import type { Draft } from './formats/draft';
import type { PreparedBy } from './formats/preparedBy';
import type { PlanState } from './planState';
import { getRuleSet, type SavedState, type SkippedProfile } from './savedState';
import { useStorage } from './StorageContext';

/** `selector` runs on every slider event, and must return a primitive or a stable reference. */
export function usePlanSelector<Selection>(selector: (state: PlanState) => Selection): Selection {
  const storage = useStorage();
  return useSyncExternalStore(storage.subscribeToPlanState, () => selector(storage.getPlanState()));
}

/** `selector` runs on every slider event, and must return a primitive or a stable reference. */
export function useDraftSelector<Selection>(selector: (draft: Draft) => Selection): Selection {
  const { draft } = useStorage();
  return useSyncExternalStore(draft.subscribe, () => selector(draft.getDraft()));
}

function useSavedSelector<Selection>(selector: (state: SavedState) => Selection): Selection {
  const storage = useStorage();
  return useSyncExternalStore(storage.subscribeToSavedState, () => selector(storage.getSavedState()));
}

/** The open profile's name, or null before its first save. */
export function useProfileName(): string | null {
  const storage = useStorage();
  return useSyncExternalStore(storage.subscribeToPlanState, () => storage.getOpenProfile()?.name ?? null);
}

export function useHasUnsavedChanges(): boolean {
  const storage = useStorage();
  return useSyncExternalStore(storage.subscribeToPlanState, storage.hasUnsavedChanges);
}

/** Most recently updated first. */
export function useProfiles(): readonly Profile[] {
  return useSavedSelector((state) => state.profiles);
}

export function useSkippedProfiles(): readonly SkippedProfile[] {
  return useSavedSelector((state) => state.skippedProfiles);
}

export function usePreparedBy(): PreparedBy | null {
  return useSavedSelector((state) => state.preparedBy);
}

export function useRuleSet(): RuleSet {
  return useSavedSelector(getRuleSet);
}

export interface RulesStatus {
  isEdited: boolean;
  /** Set when stored rules cannot be used. The built-in rules apply, and `saveRules` rejects until `resetRules`. */
  unreadableReason: UnreadableReason | null;
  /** The built-in rules are newer than those that the edit was based on. */
  hasNewerBuiltInRules: boolean;
}

export function useRulesStatus(): RulesStatus {
  const basedOn = useSavedSelector((state) => state.editedRules?.basedOn ?? null);
  const unreadableReason = useSavedSelector((state) => state.unreadableRulesReason);
  return {
    isEdited: basedOn !== null,
    unreadableReason,
    hasNewerBuiltInRules: basedOn !== null && basedOn < BUILT_IN_RULE_SET.effectiveFrom,
  };
}

import isEqual from 'fast-deep-equal';
import { BUILT_IN_RULE_SET, ruleSetSchema, type RuleSet } from '../domain';
import { assertValid } from './formats/decoding';
import { EMPTY_PREPARED_BY, preparedBySchema, type PreparedBy } from './formats/preparedBy';
import type { OperationContext } from './OperationContext';
import { getRuleSet } from './savedState';
import { StorageError } from './StorageError';

type RuleSetUpdate = RuleSet | ((current: RuleSet) => RuleSet);

/** Each write resolves once it is in the database, and otherwise rejects with a `StorageError`. */
export interface SettingsOperations {
  /**
   * A function receives the rules as they are after every earlier write, so it undoes no pending edit. A rule set
   * that equals the built-in one is not stored, so later built-in rules apply again.
   */
  saveRules(update: RuleSetUpdate): Promise<void>;
  /** Also deletes stored rules that are unreadable. */
  resetRules(): Promise<void>;
  savePreparedBy(preparedBy: PreparedBy): Promise<void>;
}

export function createSettingsOperations({ saved, enqueueTask }: OperationContext): SettingsOperations {
  function saveRules(update: RuleSetUpdate) {
    const { editedRules, unreadableRulesReason } = saved.getState();
    if (unreadableRulesReason) throw new StorageError({ code: 'STORED_RULES_UNREADABLE' });
    const ruleSet = typeof update === 'function' ? update(getRuleSet(saved.getState())) : update;
    assertValid(ruleSet, ruleSetSchema);
    const basedOn = editedRules?.basedOn ?? BUILT_IN_RULE_SET.effectiveFrom;
    return saved.writeChange({
      editedRules: isEqual(ruleSet, BUILT_IN_RULE_SET) ? null : { basedOn, ruleSet },
    });
  }

  function savePreparedBy(preparedBy: PreparedBy) {
    assertValid(preparedBy, preparedBySchema);
    return saved.writeChange({ preparedBy: isEqual(preparedBy, EMPTY_PREPARED_BY) ? null : preparedBy });
  }

  return {
    saveRules: (update) => enqueueTask(() => saveRules(update)),
    resetRules: () => enqueueTask(() => saved.writeChange({ editedRules: null })),
    savePreparedBy: (preparedBy) => enqueueTask(() => savePreparedBy(preparedBy)),
  };
}

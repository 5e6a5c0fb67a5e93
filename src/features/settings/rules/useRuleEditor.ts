import { useState } from 'react';
import type { RuleSetEdit } from '../../../components/rules/rule';
import { useRetryableWrite } from '../../../components/useRetryableWrite';
import { useServices } from '../../../services/ServicesContext';
import { useRuleSet, useStorage } from '../../../storage';
import { showToast } from '../../../ui/toast';
import { describeViolation } from './describeRefusal';

export interface RuleEditor {
  /** Why the last edit was refused; null after an accepted one. */
  refusal: string | null;
  /** `subject` is what the user asked for, such as the typed value. Resolves when the edit is saved or has failed. */
  applyEdit: (subject: string, edit: RuleSetEdit) => Promise<void>;
  refuseEdit: (subject: string, reason: string) => void;
}

/** Validates and saves the edits of one row or table, and holds the reason for a refusal. */
export function useRuleEditor(): RuleEditor {
  const storage = useStorage();
  const ruleSet = useRuleSet();
  const runWrite = useRetryableWrite();
  const { haptics } = useServices();
  const [refusal, setRefusal] = useState<string | null>(null);

  function refuseEdit(subject: string, reason: string) {
    haptics.playWarning();
    setRefusal(`${subject} wasn’t saved. ${reason}`);
    // The scroll or back gesture that closed the keypad may take the row out of view.
    showToast('error', `${subject} wasn’t saved.`);
  }

  async function applyEdit(subject: string, edit: RuleSetEdit) {
    const reason = describeViolation(edit(ruleSet));
    if (reason !== null) return refuseEdit(subject, reason);
    setRefusal(null);
    await runWrite('Couldn’t save this rule', () => storage.saveRules(edit));
  }

  return { refusal, applyEdit, refuseEdit };
}

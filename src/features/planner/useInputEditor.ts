import { useRef } from 'react';
import { LOAN_CAP_REASONS } from '../../components/labels';
import type { PlanInput } from '../../domain';
import { formatMoney } from '../../format/number';
import { useServices } from '../../services/ServicesContext';
import { useStorage, type PlanState } from '../../storage';
import { useKeypad } from '../../ui/keypad/KeypadContext';
import { showToast } from '../../ui/toast';

type InputUpdate = (state: PlanState) => PlanInput;

/**
 * Edits the draft's input. Each step of a drag or keypad entry applies to the state from before it began, so that
 * passing through a value, such as 0 housing loans, leaves no trace.
 */
export function useInputEditor() {
  const storage = useStorage();
  const { haptics } = useServices();
  const { closeKeypad } = useKeypad();
  const startState = useRef<PlanState | null>(null);

  function getStartState() {
    return startState.current ?? storage.getPlanState();
  }

  function startEdit() {
    startState.current = storage.getPlanState();
  }

  function previewEdit(update: InputUpdate) {
    storage.draft.previewDraft({ ...storage.draft.getDraft(), input: update(getStartState()) });
  }

  /** `requestedLoan` is the amount that the user asked for, when the edit is of the loan amount. */
  function commitEdit(update: InputUpdate, requestedLoan = 0) {
    const previousState = getStartState();
    startState.current = null;
    storage.draft.commitDraft({ ...storage.draft.getDraft(), input: update(previousState) });

    const { plan } = storage.getPlanState();
    if (requestedLoan > plan.maxLoan || (plan.isLoanCapped && !previousState.plan.isLoanCapped)) {
      haptics.playWarning();
      showToast(
        'info',
        `Loan capped at ${formatMoney(plan.maxLoan)}, ${LOAN_CAP_REASONS[plan.bindingLimit]}.`,
      );
    }
  }

  function cancelEdit() {
    commitEdit(({ input }) => input);
  }

  /** An edit made with one tap. */
  function applyEdit(update: InputUpdate) {
    closeKeypad();
    startEdit();
    commitEdit(update);
  }

  return { startEdit, previewEdit, commitEdit, cancelEdit, applyEdit };
}

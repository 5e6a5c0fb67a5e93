import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { PlanInput } from '../../../domain';
import { useServices } from '../../../services/ServicesContext';
import { useInputEditor } from '../useInputEditor';

interface AppliedSuggestion {
  title: string;
  previousInput: PlanInput;
}

/** Applies suggestions to the draft and undoes them, latest first. */
export function useSuggestionHistory(currentInput: PlanInput) {
  const { haptics } = useServices();
  const { applyEdit } = useInputEditor();
  const [history, setHistory] = useState<AppliedSuggestion[]>([]);
  const lastApplied = history.at(-1);

  function applySuggestion(title: string, input: PlanInput) {
    setHistory([...history, { title, previousInput: currentInput }]);
    applyEdit(() => input);
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(`Applied: ${title}`);
  }

  function undoSuggestion() {
    if (!lastApplied) return;
    setHistory(history.slice(0, -1));
    applyEdit(() => lastApplied.previousInput);
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(`Undone: ${lastApplied.title}`);
  }

  return { lastAppliedTitle: lastApplied?.title, applySuggestion, undoSuggestion };
}

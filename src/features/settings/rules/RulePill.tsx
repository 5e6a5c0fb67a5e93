import { useState } from 'react';
import type { NumberRule } from '../../../components/rules/rule';
import { formatQuantity } from '../../../format/quantity';
import { KeypadPill } from '../../../ui/keypad/KeypadPill';
import { describeRange } from './describeRefusal';
import type { RuleEditor } from './useRuleEditor';

interface RulePillProps {
  rule: NumberRule;
  isEdited: boolean;
  editor: RuleEditor;
}

/** An entry outside the range is refused, because a clamped rule would silently change every profile's figures. */
export function RulePill({ rule, isEdited, editor }: RulePillProps) {
  const { label, unit, range } = rule;
  // Shown while the write runs, so that the old value does not flash back.
  const [pendingValue, setPendingValue] = useState<number | null>(null);

  async function saveValue(value: number) {
    setPendingValue(value);
    await editor.applyEdit(formatQuantity(value, unit), rule.createEdit(value));
    setPendingValue(null);
  }

  return (
    <KeypadPill
      label={label}
      value={pendingValue ?? rule.value}
      unit={unit}
      range={range}
      isEdited={isEdited}
      onCommit={saveValue}
      onOutOfRange={(value) => editor.refuseEdit(formatQuantity(value, unit), describeRange(rule))}
    />
  );
}

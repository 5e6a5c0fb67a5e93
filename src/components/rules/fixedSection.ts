import { convertFractionToPct, type NumericRange, type RuleSet } from '../../domain';
import type { Unit } from '../../format/quantity';
import type { Rule, RuleRow, RuleSection } from './rule';

type KeyOfType<Value> = { [Key in keyof RuleSet]: RuleSet[Key] extends Value ? Key : never }[keyof RuleSet];

type RowBinding = (ruleSet: RuleSet) => RuleRow;

interface RowText {
  label: string;
  hint?: string;
}

function createRow({ label, hint }: RowText, rule: Rule): RuleRow {
  return { label, hint, rules: [rule] };
}

function createKeyEdit(key: keyof RuleSet, value: number | string) {
  return (ruleSet: RuleSet): RuleSet => ({ ...ruleSet, [key]: value });
}

export function bindNumber(
  key: KeyOfType<number>,
  unit: Unit,
  range: NumericRange,
  text: RowText,
): RowBinding {
  return (ruleSet) =>
    createRow(text, {
      kind: 'number',
      label: text.label,
      unit,
      range,
      value: ruleSet[key],
      createEdit: (value) => createKeyEdit(key, value),
    });
}

/** For a value that is stored as a fraction (0.55) and edited as a percentage (55). */
export function bindFraction(key: KeyOfType<number>, range: NumericRange, text: RowText): RowBinding {
  return (ruleSet) =>
    createRow(text, {
      kind: 'number',
      label: text.label,
      unit: 'percent',
      range,
      value: convertFractionToPct(ruleSet[key]),
      createEdit: (valuePct) => createKeyEdit(key, valuePct / 100),
    });
}

export function bindDate(key: KeyOfType<string>, text: RowText): RowBinding {
  return (ruleSet) =>
    createRow(text, {
      kind: 'date',
      label: text.label,
      value: ruleSet[key],
      createEdit: (isoDate) => createKeyEdit(key, isoDate),
    });
}

/** A section with one row for each top-level value of the rule set. */
export function defineFixedSection(title: string, bindings: RowBinding[]): RuleSection {
  return { title, listRows: (ruleSet) => bindings.map((bindRow) => bindRow(ruleSet)) };
}

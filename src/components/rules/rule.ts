import type { NumericRange, RuleSet } from '../../domain';
import { formatDate } from '../../format/date';
import { formatQuantity, type Unit } from '../../format/quantity';

// Each rule is declared once, as data. Settings edits these rules; the report lists the changed ones.

export type RuleSetEdit = (ruleSet: RuleSet) => RuleSet;

interface RuleOf<Value> {
  /** Unique among all rules, and clear without its section. */
  label: string;
  value: Value;
  createEdit(value: Value): RuleSetEdit;
}

/** `value` is as the user reads it: a stored fraction is a percentage here. */
export interface NumberRule extends RuleOf<number> {
  kind: 'number';
  unit: Unit;
  range: NumericRange;
}

interface DateRule extends RuleOf<string> {
  kind: 'date';
}

export type Rule = NumberRule | DateRule;

export interface RuleRow {
  /** null where the first rule names the row, as the upper limit of a band does. */
  label: string | null;
  hint?: string;
  rules: Rule[];
  removal?: { label: string; edit: RuleSetEdit };
}

/** For a section whose row count depends on the rule set. */
export interface RuleTable {
  /** Names the whole table in a list of changes. */
  label: string;
  columnLabels: string[];
  restoreBuiltIn: RuleSetEdit;
  addition?: { label: string; isAllowed: (ruleSet: RuleSet) => boolean; edit: RuleSetEdit };
}

export interface RuleSection {
  title: string;
  note?: string;
  listRows: (ruleSet: RuleSet) => RuleRow[];
  table?: RuleTable;
}

/** `DERIVED` is a formula that reproduces an official page's examples. */
export type Evidence = 'OFFICIAL' | 'DERIVED' | 'SECONDARY' | 'ESTIMATE';

export interface RuleSource {
  /** Which of the group's rules the source supports. */
  topic: string;
  citation: string;
  evidence: Evidence;
}

export interface RuleGroup {
  title: string;
  /** The main current values, in one short line. */
  getSummary: (ruleSet: RuleSet) => string;
  description: string;
  sections: RuleSection[];
  sources: RuleSource[];
}

export function formatRuleValue(rule: Rule): string {
  return rule.kind === 'date' ? formatDate(rule.value) : formatQuantity(rule.value, rule.unit);
}

/** The edit that sets a rule to the value that `rule` holds. */
export function createRestoringEdit<Value>(rule: RuleOf<Value>): RuleSetEdit {
  return rule.createEdit(rule.value);
}

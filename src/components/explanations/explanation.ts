import type { PlanInput, Plan, RuleSet } from '../../domain';

export interface ExplanationRow {
  label: string;
  /** A number is an amount of money. */
  value: number | string;
  detail?: string;
  /** From 0 to 1: the row's size against the largest in its list. */
  barFraction?: number;
  /** Marks the row that decides the figure. */
  badge?: string;
  isTotal?: boolean;
}

/** How one summary figure was worked out, with the user's own numbers. The Planner's sheets and the report draw it. */
export interface Explanation {
  title: string;
  /** A number is an amount of money. */
  value: number | string;
  summary: string;
  rows: ExplanationRow[];
  notes: string[];
}

export interface ExplanationSource {
  input: PlanInput;
  plan: Plan;
  ruleSet: RuleSet;
}

import { BUILT_IN_RULE_SET, calculatePlan, type RuleSet } from '../src/domain';
import { buildPlanInput, type PlanInputOverrides } from './buildPlanInput';

/** The plan state of the blank profile with `overrides`, under the built-in rules with `ruleOverrides`. */
export function buildPlanSource(overrides: PlanInputOverrides = {}, ruleOverrides: Partial<RuleSet> = {}) {
  const input = buildPlanInput(overrides);
  const ruleSet = { ...BUILT_IN_RULE_SET, ...ruleOverrides };
  return { input, ruleSet, plan: calculatePlan(input, ruleSet) };
}

export function buildPlan(overrides: PlanInputOverrides = {}, ruleOverrides: Partial<RuleSet> = {}) {
  return buildPlanSource(overrides, ruleOverrides).plan;
}

import type { NumberRule } from '../../../components/rules/rule';
import { ruleSetSchema, type RuleSet, type RuleSetViolation } from '../../../domain';
import { formatQuantity } from '../../../format/quantity';

const VIOLATION_MESSAGES: Record<RuleSetViolation, string> = {
  BANDS_OUT_OF_ORDER: 'Each band’s limit must be above the one before it.',
  LAST_BAND_NOT_OPEN: 'The last band can’t have a limit.',
  LTV_PLUS_MIN_CASH_ABOVE_100: 'LTV plus minimum cash can’t be more than 100%.',
  LTV_TIERS_OUT_OF_ORDER: 'The tiers must count housing loans in order, from none.',
  ABSD_RATES_OUT_OF_ORDER: 'Each residency needs its rates in order, from the first property.',
};

/** Why `ruleSet` is invalid, in the user's words; null if it is valid. */
export function describeViolation(ruleSet: RuleSet): string | null {
  const issue = ruleSetSchema.safeParse(ruleSet).error?.issues[0];
  if (!issue) return null;
  return issue.code === 'custom'
    ? VIOLATION_MESSAGES[issue.message as RuleSetViolation]
    : 'That value isn’t allowed.';
}

export function describeRange({ range, unit }: NumberRule): string {
  return `Enter a value from ${formatQuantity(range.min, unit)} to ${formatQuantity(range.max, unit)}.`;
}

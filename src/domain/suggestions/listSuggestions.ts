import type { PlanInput } from '../profile/planInput';
import type { RuleSet } from '../rules/ruleSet';
import { calculateOutcome, compareOutcomes, type Outcome } from './outcome';
import { PROPOSALS, type SuggestionKind } from './proposals';

/** A changed input, with the plan and the highest price that it gives. */
export interface Suggestion extends Outcome {
  kind: SuggestionKind;
}

/**
 * The changes that lower the shortfall, or leave it equal and raise the highest price, best first. None changes
 * eligibility, so an ineligible purchase has none. Calculates up to several hundred plans: never call it in a drag.
 */
export function listSuggestions(input: PlanInput, ruleSet: RuleSet): Suggestion[] {
  const current = calculateOutcome(input, ruleSet);
  if (current.plan.affordabilityStatus === 'NOT_ELIGIBLE') return [];
  return PROPOSALS.flatMap(({ kind, proposeInput }) => {
    const proposedInput = proposeInput(current, ruleSet);
    return proposedInput ? [{ kind, ...calculateOutcome(proposedInput, ruleSet) }] : [];
  })
    .filter((suggestion) => compareOutcomes(suggestion, current) < 0)
    .sort(compareOutcomes);
}

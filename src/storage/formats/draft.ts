import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import {
  DEFAULT_PLAN_INPUT,
  planInputSchema,
  saleWorksheetSchema,
  type PlanInput,
  type Profile,
  type SaleWorksheet,
} from '../../domain';

/** What the Planner shows. */
export interface Draft {
  /** The saved profile that the draft was opened from, or null before its first save. */
  profileId: string | null;
  input: PlanInput;
  saleWorksheet: SaleWorksheet | null;
}

export const draftSchema: z.ZodType<Draft> = z.strictObject({
  profileId: z.uuid().nullable(),
  input: planInputSchema,
  saleWorksheet: saleWorksheetSchema.nullable(),
});

export const BLANK_DRAFT: Draft = { profileId: null, input: DEFAULT_PLAN_INPUT, saleWorksheet: null };

export function createDraftFromProfile(profile: Profile): Draft {
  const { id, name, createdAt, updatedAt, saleWorksheet, ...input } = profile;
  return { profileId: id, input, saleWorksheet };
}

/** `loan.amount` is invisible and has no effect while the loan follows the maximum. */
function omitUnusedLoanAmount(input: PlanInput): PlanInput {
  return input.loan.isAmountManual ? input : { ...input, loan: { ...input.loan, amount: 0 } };
}

export function hasSameContent(first: Draft, second: Draft): boolean {
  return (
    isEqual(omitUnusedLoanAmount(first.input), omitUnusedLoanAmount(second.input)) &&
    isEqual(first.saleWorksheet, second.saleWorksheet)
  );
}

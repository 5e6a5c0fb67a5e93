import type { Drawdown } from '../loan/drawdowns';
import type { Assessment } from './assessment';
import type { Financing } from './financing';

export type AffordabilityStatus = 'AFFORDABLE' | 'NOT_AFFORDABLE' | 'NOT_ELIGIBLE';
export type LoanLimitKind = 'LTV' | 'MSR' | 'AFTER_CPF' | 'TDSR';

/** Every figure that the screens and the report show, with its derivation. A limit or ratio that does not apply is null. */
export interface Plan extends Financing {
  assessment: Assessment;
  affordabilityStatus: AffordabilityStatus;

  ltvLimitPct: number;
  tdsrLimit: number;
  msrLimit: number | null;
  loanLimitAfterCpf: number | null;
  /** The limit that equals `maxLoan`. */
  bindingLimit: LoanLimitKind;
  /** A manual amount was above `maxLoan`. */
  isLoanCapped: boolean;
  ltvPct: number;

  tenureYears: number;
  ratePct: number;
  /** Of the whole loan over the whole tenure. */
  monthlyInstalment: number;
  stressInstalment: number;
  drawdowns: Drawdown[];
  totalInterest: number;

  tdsrPct: number | null;
  isTdsrPassed: boolean;
  msrPct: number | null;
  isMsrPassed: boolean | null;

  cashRequiredNow: number;
}

import type { Plan } from '../plan/plan';
import { convertDayToMonth } from '../schedule/calendar';
import { listDrawdowns, type Drawdown } from './drawdowns';

/** In percentage points. */
const RATE_RISES_PCT = [1, 2];

interface InstalmentStep {
  drawdown: Drawdown;
  /** Of this drawdown and of every earlier one that is still being repaid. */
  instalment: number;
}

interface RateRise {
  risePct: number;
  ratePct: number;
  peakInstalment: number;
}

export interface Repayment {
  /** Counted from day 0, as the months of the stages are. */
  firstPaymentMonth: number;
  steps: InstalmentStep[];
  /**
   * Equals `monthlyInstalment` with one drawdown. With several it is higher, because the later ones are repaid
   * over fewer months.
   */
  peakInstalment: number;
  /** The same loan at a higher rate from the first payment. */
  rateRises: RateRise[];
}

function listInstalmentSteps(drawdowns: Drawdown[]): InstalmentStep[] {
  return drawdowns.map((drawdown, index) => ({
    drawdown,
    instalment: drawdowns
      .slice(0, index + 1)
      .filter(({ monthOffset, paymentCount }) => monthOffset + paymentCount > drawdown.monthOffset)
      .reduce((sum, { instalment }) => sum + instalment, 0),
  }));
}

function calculatePeakInstalment(drawdowns: Drawdown[]): number {
  return Math.max(...listInstalmentSteps(drawdowns).map(({ instalment }) => instalment));
}

/** null with no loan. */
export function determineRepayment({ drawdowns, stages, ratePct, tenureYears }: Plan): Repayment | null {
  const [firstDrawdown] = drawdowns;
  if (!firstDrawdown) return null;
  const peakInstalment = calculatePeakInstalment(drawdowns);

  function calculateRateRise(risePct: number): RateRise {
    const higherRatePct = ratePct + risePct;
    const higherDrawdowns = listDrawdowns(stages, higherRatePct, tenureYears);
    return { risePct, ratePct: higherRatePct, peakInstalment: calculatePeakInstalment(higherDrawdowns) };
  }

  return {
    firstPaymentMonth: convertDayToMonth(firstDrawdown.stage.dueDayOffset) + 1,
    steps: listInstalmentSteps(drawdowns),
    peakInstalment,
    rateRises: RATE_RISES_PCT.map(calculateRateRise),
  };
}

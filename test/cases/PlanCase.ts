import type { Plan, Stage, StageId } from '../../src/domain';
import type { PlanInputOverrides } from '../buildPlanInput';

/** Figures are given to two decimals. */
export interface PlanCase {
  name: string;
  /** Set where the figures come from a published example. */
  publishedSource?: string;
  overrides: PlanInputOverrides;
  expected: Partial<Omit<Plan, 'stages'>> & {
    maxPrice?: number | null;
    stages?: Partial<Record<StageId, Partial<Stage>>>;
  };
}

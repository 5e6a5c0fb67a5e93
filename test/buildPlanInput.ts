import {
  DEFAULT_BUYER,
  DEFAULT_PLAN_INPUT,
  type Buyer,
  type Costs,
  type Funds,
  type Loan,
  type PlanInput,
  type Property,
} from '../src/domain';

export interface PlanInputOverrides {
  buyers?: Partial<Buyer>[];
  isMarriedCouple?: boolean;
  hasFamilyOccupier?: boolean;
  property?: Partial<Property>;
  loan?: Partial<Loan>;
  funds?: Partial<Funds>;
  costs?: Partial<Costs>;
}

/** Merges `overrides` group by group over the blank profile, and each buyer over the default buyer. */
export function buildPlanInput(overrides: PlanInputOverrides = {}): PlanInput {
  return {
    ...DEFAULT_PLAN_INPUT,
    ...overrides,
    buyers: (overrides.buyers ?? [{}]).map((buyer) => ({ ...DEFAULT_BUYER, ...buyer })),
    property: { ...DEFAULT_PLAN_INPUT.property, ...overrides.property },
    loan: { ...DEFAULT_PLAN_INPUT.loan, ...overrides.loan },
    funds: { ...DEFAULT_PLAN_INPUT.funds, ...overrides.funds },
    costs: { ...DEFAULT_PLAN_INPUT.costs, ...overrides.costs },
  };
}

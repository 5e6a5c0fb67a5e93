import type { Property, StageId } from '../profile/planInput';
import type { PurchaseRoute } from '../profile/purchase';

export interface StageDefinition {
  id: StageId;
  /** The term that buyers hear on this route. */
  label: string;
  /** Days from the option or booking, or from the keys when `buildProgressPct` is 100. */
  dayOffset: number;
  /** For a stage that follows construction: the share of `monthsToCompletion` that has passed. */
  buildProgressPct: number | null;
  /** The price payment is `pricePct` of the price plus `priceAmount`; null is the rest of the price. */
  pricePct: number | null;
  priceAmount: number;
  isCpfBlocked: boolean;
}

/** No construction stage falls before this month, which keeps it after the Sale and Purchase Agreement. */
export const FIRST_CONSTRUCTION_MONTH = 2;

function defineStage(id: StageId, label: string, terms: Partial<StageDefinition>): StageDefinition {
  return {
    id,
    label,
    dayOffset: 0,
    buildProgressPct: null,
    pricePct: 0,
    priceAmount: 0,
    isCpfBlocked: false,
    ...terms,
  };
}

function definePrivateResale(optionPct: number, exercisePct: number, isExerciseCashOnly: boolean) {
  return [
    defineStage('OPTION', 'Option fee', { pricePct: optionPct, isCpfBlocked: true }),
    defineStage('EXERCISE', 'Exercise the option', {
      dayOffset: 14,
      pricePct: exercisePct,
      isCpfBlocked: isExerciseCashOnly,
    }),
    defineStage('STAMP_DUTY', 'Stamp duty', { dayOffset: 28, isCpfBlocked: true }),
    defineStage('COMPLETION', 'Completion', { dayOffset: 98, pricePct: null }),
  ];
}

function defineNewFlat(downpaymentPct: number) {
  const bookingFee = 2_000;
  return [
    defineStage('OPTION', 'Booking fee', { priceAmount: bookingFee, isCpfBlocked: true }),
    defineStage('EXERCISE', 'Agreement for Lease', {
      dayOffset: 180,
      pricePct: downpaymentPct,
      priceAmount: -bookingFee,
    }),
    defineStage('STAMP_DUTY', 'Stamp duty', { dayOffset: 180 }),
    defineStage('COMPLETION', 'Key collection', { buildProgressPct: 100, pricePct: null }),
  ];
}

const PRIVATE_RESALE_STAGES: Record<Property['depositTerms'], StageDefinition[]> = {
  OPTION_5_EXERCISE_5: definePrivateResale(5, 5, false),
  OPTION_1_EXERCISE_4: definePrivateResale(1, 4, true),
  OPTION_1_EXERCISE_9: definePrivateResale(1, 9, true),
};

const HDB_RESALE_STAGES = [
  defineStage('OPTION', 'Option fee', { priceAmount: 1_000, isCpfBlocked: true }),
  defineStage('EXERCISE', 'Exercise the option', { dayOffset: 21, priceAmount: 4_000, isCpfBlocked: true }),
  defineStage('STAMP_DUTY', 'Stamp duty', { dayOffset: 35 }),
  defineStage('COMPLETION', 'Completion', { dayOffset: 120, pricePct: null }),
];

const NEW_FLAT_STAGES = {
  withBankLoan: { standard: defineNewFlat(20), staggered: defineNewFlat(10) },
  withoutBankLoan: { standard: defineNewFlat(10), staggered: defineNewFlat(5) },
};

const NEW_LAUNCH_STAGES = [
  defineStage('OPTION', 'Booking fee', { pricePct: 5, isCpfBlocked: true }),
  defineStage('STAMP_DUTY', 'Stamp duty', { dayOffset: 49 }),
  defineStage('EXERCISE', 'Downpayment', { dayOffset: 56, pricePct: 15 }),
  defineStage('FOUNDATION', 'Foundation', { buildProgressPct: 20, pricePct: 10 }),
  defineStage('CONCRETE_FRAME', 'Concrete frame', { buildProgressPct: 40, pricePct: 10 }),
  defineStage('WALLS', 'Walls', { buildProgressPct: 50, pricePct: 5 }),
  defineStage('ROOF', 'Roof', { buildProgressPct: 60, pricePct: 5 }),
  defineStage('FITTINGS', 'Fittings', { buildProgressPct: 70, pricePct: 5 }),
  defineStage('CAR_PARK', 'Car park and roads', { buildProgressPct: 80, pricePct: 5 }),
  defineStage('COMPLETION', 'Keys (TOP)', { buildProgressPct: 100, pricePct: 25 }),
  defineStage('STATUTORY_COMPLETION', 'Final payment (CSC)', {
    buildProgressPct: 100,
    dayOffset: 360,
    pricePct: 15,
  }),
];

export function getStageTable(
  route: PurchaseRoute,
  property: Property,
  hasBankLoan: boolean,
): StageDefinition[] {
  switch (route) {
    case 'PRIVATE_RESALE':
      return PRIVATE_RESALE_STAGES[property.depositTerms];
    case 'HDB_RESALE':
      return HDB_RESALE_STAGES;
    case 'NEW_FLAT': {
      const tables = hasBankLoan ? NEW_FLAT_STAGES.withBankLoan : NEW_FLAT_STAGES.withoutBankLoan;
      return property.isDownpaymentStaggered ? tables.staggered : tables.standard;
    }
    case 'NEW_LAUNCH':
      return NEW_LAUNCH_STAGES;
  }
}

/** A stage id that `table` lacks means `COMPLETION`. */
export function resolveStageId(stageId: StageId, table: StageDefinition[]): StageId {
  return table.some(({ id }) => id === stageId) ? stageId : 'COMPLETION';
}

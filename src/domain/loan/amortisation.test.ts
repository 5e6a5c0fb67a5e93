import { buildAmortisationSchedule, groupAmortisationByYear } from '..';
import { buildPlan } from '../../../test/buildPlan';

const MANUAL_LOAN = { amount: 427_500, isAmountManual: true, ratePct: 3.875, tenureYears: 30 };

describe('buildAmortisationSchedule', () => {
  it('repays 427,500 at 3.875% over 30 years with 2,010.26 a month', () => {
    const schedule = buildAmortisationSchedule(buildPlan({ loan: MANUAL_LOAN }));

    expect(new Set(schedule.map(({ instalment }) => instalment.toFixed(2)))).toEqual(new Set(['2010.26']));
  });

  it('ends at a balance of exactly 0 in month 360', () => {
    const schedule = buildAmortisationSchedule(buildPlan({ loan: MANUAL_LOAN }));

    expect(schedule.at(-1)).toMatchObject({ monthNumber: 360, balance: 0 });
  });

  it('charges no interest at a rate of 0', () => {
    const schedule = buildAmortisationSchedule(buildPlan({ loan: { ...MANUAL_LOAN, ratePct: 0 } }));

    expect(new Set(schedule.map(({ interest }) => interest))).toEqual(new Set([0]));
  });

  it('is empty with no loan', () => {
    expect(buildAmortisationSchedule(buildPlan({ loan: { ...MANUAL_LOAN, amount: 0 } }))).toEqual([]);
  });

  it('runs past the tenure when a drawdown falls after its end', () => {
    const plan = buildPlan({
      buyers: [{ age: 73, monthlyIncome: 200_000 }],
      property: { saleType: 'NEW', monthsToCompletion: 60 },
    });

    // Equity of 45% pays up to the walls, so the first drawdown is in month 36. The last is in month 72.
    expect(buildAmortisationSchedule(plan)).toHaveLength(37);
  });
});

describe('groupAmortisationByYear', () => {
  it('sums twelve months into each year', () => {
    const plan = buildPlan({ loan: { amount: 435_000, isAmountManual: true } });

    const { principal, interest, balance } = groupAmortisationByYear(buildAmortisationSchedule(plan))[4];

    expect([principal, interest, balance].map(Math.round)).toEqual([13_891, 9_791, 369_018]);
  });
});

import { sumStages } from '..';
import { buildPlan } from '../../../test/buildPlan';

function getStage(overrides, stageId) {
  return buildPlan(overrides).stages.find(({ id }) => id === stageId);
}

describe('the stages', () => {
  it.each([
    { source: 'HDB', isDownpaymentStaggered: false, expectedAmount: 48_000 },
    { source: 'HDB', isDownpaymentStaggered: true, expectedAmount: 23_000 },
    { source: 'BANK', isDownpaymentStaggered: false, expectedAmount: 98_000 },
    { source: 'BANK', isDownpaymentStaggered: true, expectedAmount: 48_000 },
  ])(
    'take $expectedAmount on signing for a new flat ($source, staggered: $isDownpaymentStaggered)',
    ({ source, isDownpaymentStaggered, expectedAmount }) => {
      const property = { type: 'HDB', saleType: 'NEW', price: 500_000, isDownpaymentStaggered };

      expect(getStage({ property, loan: { source } }, 'EXERCISE').amount).toBe(expectedAmount);
    },
  );

  it('take 10% on signing for a new flat with a bank loan of 0', () => {
    const overrides = {
      property: { type: 'HDB', saleType: 'NEW', price: 500_000 },
      loan: { amount: 0, isAmountManual: true },
    };

    expect(getStage(overrides, 'EXERCISE').amount).toBe(48_000);
  });

  it('take 9% in cash on exercise under an all-cash deposit', () => {
    expect(getStage({ property: { depositTerms: 'OPTION_1_EXERCISE_9' } }, 'EXERCISE')).toMatchObject({
      fromCash: 90_000,
      fromCpf: 0,
    });
  });

  it('start construction no earlier than month 2', () => {
    expect(
      getStage({ property: { saleType: 'NEW', monthsToCompletion: 6 } }, 'FOUNDATION').dueDayOffset,
    ).toBe(60);
  });

  it('receive funds at completion when the route lacks the chosen stage', () => {
    const overrides = { funds: { otherFunds: 10_000, otherFundsStageId: 'ROOF' } };

    expect(getStage(overrides, 'COMPLETION').cashBalance).toBe(31_900);
  });

  it('pay duty from CPF when the cash is needed for a later cash-only payment', () => {
    const overrides = { property: { type: 'HDB', price: 500_000 }, funds: { cash: 25_000 } };

    expect(getStage(overrides, 'STAMP_DUTY')).toMatchObject({
      fromCash: 0,
      fromCpf: 9_600,
      cashBalance: 20_000,
    });
  });

  it('pay duty from cash when later cash arrives in time for the cash-only payment', () => {
    const overrides = {
      property: { type: 'HDB', price: 500_000 },
      funds: { cash: 25_000, saleProceeds: 20_000 },
    };

    expect(getStage(overrides, 'STAMP_DUTY')).toMatchObject({ fromCash: 9_600, fromCpf: 0 });
  });

  it('use no CPF at a lease factor of 0', () => {
    const plan = buildPlan({
      property: { type: 'HDB', price: 200_000, remainingLeaseYears: 20 },
      funds: { cash: 10_000 },
    });

    expect(sumStages(plan.stages).fromCpf).toBe(0);
  });

  it('do not pay duty from grants', () => {
    const overrides = {
      property: { type: 'HDB', price: 300_000 },
      loan: { source: 'HDB' },
      funds: { cash: 5_000, cpfOA: 0, grants: 100_000 },
    };

    expect(getStage(overrides, 'STAMP_DUTY').shortfall).toBe(4_200);
  });

  it('add monthly savings until the last stage when there is no loan', () => {
    const overrides = { property: { saleType: 'NEW' }, loan: { amount: 0, isAmountManual: true } };

    expect(getStage(overrides, 'STATUTORY_COMPLETION').cpfSavings).toBe(12 * 1_840);
  });

  it.each([
    // A 0.01% fee with GST is 109.004905 on the first price and 109.005014 on the second.
    [1_000_045, 0],
    [1_000_046, 1],
  ])('ignore a shortfall of half a cent or less: at a price of %d it is %d', (price, expectedShortfall) => {
    const overrides = {
      property: { price },
      loan: { amount: 0, isAmountManual: true },
      costs: { agentFeePct: 0.01, legalFees: 0 },
    };

    const plan = buildPlan({ ...overrides, funds: { cash: price + 24_601 + 109, cpfOA: 0 } });

    expect(plan.totalShortfall).toBe(expectedShortfall);
  });
});

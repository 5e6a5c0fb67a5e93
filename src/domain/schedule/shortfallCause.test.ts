import { buildPlan } from '../../../test/buildPlan';
import { PURCHASE_CASES } from '../../../test/cases/purchaseCases';
import { determineShortfallCause } from '..';

function determineFirstCause(overrides) {
  const plan = buildPlan(overrides);
  return determineShortfallCause(
    plan.stages.find(({ isShort }) => isShort),
    plan,
  );
}

describe('determineShortfallCause', () => {
  it('is cash-only where CPF may not pay', () => {
    expect(determineFirstCause(PURCHASE_CASES.shortOfDuty.overrides).isCashOnly).toBe(true);
  });

  it('is not cash-only where more CPF would help', () => {
    expect(determineFirstCause(PURCHASE_CASES.newFlat.overrides).isCashOnly).toBe(false);
  });

  it('counts late proceeds and the late refund where CPF may pay', () => {
    const { lateFunds } = determineFirstCause(PURCHASE_CASES.lateProceeds.overrides);

    expect(lateFunds).toMatchObject([
      { source: 'SALE', amount: 481_740, arrivalStage: { id: 'COMPLETION' } },
    ]);
  });

  it('leaves out a late refund where only cash may pay', () => {
    const { lateFunds } = determineFirstCause({ funds: { cash: 0, cpfRefundFromSale: 100_000 } });

    expect(lateFunds).toEqual([]);
  });

  it('leaves out funds that have arrived by the short stage', () => {
    const { lateFunds } = determineFirstCause({
      funds: { cash: 0, otherFunds: 1_000, otherFundsStageId: 'OPTION' },
    });

    expect(lateFunds).toEqual([]);
  });

  it('gives the CPF that the set-aside holds back', () => {
    expect(determineFirstCause({ funds: { cpfReserve: 60_000 } }).reservedCpf).toBe(60_000);
  });
});

import fc from 'fast-check';
import { planInputArbitrary, PROPERTY_TEST_OPTIONS } from '../../../test/arbitraries';
import { buildPlan } from '../../../test/buildPlan';
import { PURCHASE_CASES } from '../../../test/cases/purchaseCases';
import { buildFundsFlow, BUILT_IN_RULE_SET, calculatePlan } from '..';

/** A shortfall of half a cent or less has no movement. */
const TOLERANCE = 0.0051;

function expectClosingBalances(from, movements, to) {
  const cash = movements.reduce((sum, movement) => sum + movement.cash, from.cash);
  const cpf = movements.reduce((sum, movement) => sum + movement.cpf, from.cpf);
  expect(Math.abs(cash - to.cash)).toBeLessThan(TOLERANCE);
  expect(Math.abs(cpf - to.cpf)).toBeLessThan(TOLERANCE);
}

function listMovements(overrides, stageId) {
  return buildFundsFlow(buildPlan(overrides)).stageFlows.find(({ stage }) => stage.id === stageId).movements;
}

describe('buildFundsFlow', () => {
  it('has movements that add up to every balance, for any input', () => {
    fc.assert(
      fc.property(planInputArbitrary, (input) => {
        const flow = buildFundsFlow(calculatePlan(input, BUILT_IN_RULE_SET));

        expectClosingBalances(flow.enteredBalances, flow.transfers, flow.openingBalances);
        let previousBalances = flow.openingBalances;
        for (const { stage, movements } of flow.stageFlows) {
          const balances = { cash: stage.cashBalance, cpf: stage.cpfBalance };
          expectClosingBalances(previousBalances, movements, balances);
          previousBalances = balances;
        }
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('moves a top-up from cash to CPF before day 0', () => {
    const { transfers } = buildFundsFlow(buildPlan({ funds: { cpfTopUp: 30_000 } }));

    expect(transfers).toEqual([{ kind: 'CPF_TOP_UP', cash: -30_000, cpf: 30_000 }]);
  });

  it('moves a withdrawal from CPF to cash before day 0', () => {
    const { transfers } = buildFundsFlow(
      buildPlan({ buyers: [{ age: 55 }], funds: { cpfWithdrawal: 9_000 } }),
    );

    expect(transfers).toEqual([{ kind: 'CPF_WITHDRAWAL', cash: 9_000, cpf: -9_000 }]);
  });

  it('lists the whole refund, then the part that goes to the Retirement Account', () => {
    const movements = listMovements(PURCHASE_CASES.rightSizer.overrides, 'COMPLETION');

    expect(movements).toEqual([
      { kind: 'SALE_PROCEEDS', cash: 180_000, cpf: 0 },
      { kind: 'CPF_REFUND', cash: 0, cpf: 300_000 },
      { kind: 'RETIREMENT_TRANSFER', cash: 0, cpf: -100_000 },
      { kind: 'PAYMENT', cash: -102_305, cpf: -240_000 },
    ]);
  });

  it('adds a shortfall as extra cash, and pays the whole stage', () => {
    const movements = listMovements(PURCHASE_CASES.shortOfDuty.overrides, 'STAMP_DUTY');

    expect(movements).toMatchObject([
      { kind: 'EXTRA_CASH', cash: 30_600 },
      { kind: 'PAYMENT', cash: -40_600 },
    ]);
  });
});

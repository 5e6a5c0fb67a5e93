import { splitInstalment } from '..';
import { buildPlan } from '../../../test/buildPlan';

function buildShortLeasePlan(remainingLeaseYears, cpfOA) {
  const property = { type: 'HDB', price: 400_000, remainingLeaseYears };
  return buildPlan({ property, loan: { source: 'HDB' }, funds: { cash: 400_000, cpfOA } });
}

describe('splitInstalment', () => {
  it('pays from the monthly contribution first', () => {
    expect(splitInstalment(2_000, buildPlan())).toEqual({
      fromCpf: 1_840,
      fromCash: 160,
      cpfPaymentCount: null,
    });
  });

  it('pays from cash alone at a lease factor of 0', () => {
    expect(splitInstalment(2_000, buildPlan({ property: { remainingLeaseYears: 20 } }))).toMatchObject({
      fromCpf: 0,
      fromCash: 2_000,
    });
  });

  it('pays from cash alone when the stages use the whole CPF cap of a short lease', () => {
    expect(splitInstalment(1_000, buildShortLeasePlan(40, 250_000))).toMatchObject({
      fromCpf: 0,
      fromCash: 1_000,
    });
  });

  it('counts the instalments that the rest of the cap pays', () => {
    // A 40-year lease at age 35 caps CPF at half of 400,000, and the stages use 150,000.
    expect(splitInstalment(1_000, buildShortLeasePlan(40, 150_000))).toEqual({
      fromCpf: 1_000,
      fromCash: 0,
      cpfPaymentCount: 50,
    });
  });
});

import { buildPlan } from '../../../test/buildPlan';
import { PURCHASE_CASES } from '../../../test/cases/purchaseCases';
import { calculateReimbursableDuty, calculateUnusedGrants } from '..';

describe('calculateReimbursableDuty', () => {
  it('is the whole duty when enough CPF is left', () => {
    expect(calculateReimbursableDuty(buildPlan({ funds: { cpfOA: 400_000 } }))).toBe(24_600);
  });

  it('is the CPF that is left when that is less than the duty', () => {
    expect(calculateReimbursableDuty(buildPlan(PURCHASE_CASES.shortOfDuty.overrides))).toBe(36_500);
  });

  it('leaves the set-aside in the account', () => {
    expect(calculateReimbursableDuty(buildPlan(PURCHASE_CASES.secondProperty.overrides))).toBe(0);
  });

  it.each([
    ['an HDB resale', PURCHASE_CASES.hdbResale.overrides],
    ['a new launch', PURCHASE_CASES.newLaunch.overrides],
    ['a foreigner', { buyers: [{ residency: 'FOREIGNER' }] }],
    ['a lease of 20 years', { property: { remainingLeaseYears: 20 } }],
  ])('is null for %s', (_name, overrides) => {
    expect(calculateReimbursableDuty(buildPlan(overrides))).toBeNull();
  });
});

describe('calculateUnusedGrants', () => {
  it('is 0 when the equity takes all the grants', () => {
    expect(calculateUnusedGrants(buildPlan(PURCHASE_CASES.hdbResale.overrides))).toBe(0);
  });

  it('is what exceeds the equity after the minimum cash', () => {
    const plan = buildPlan({ property: { type: 'HDB', price: 400_000 }, funds: { grants: 100_000 } });

    expect(calculateUnusedGrants(plan)).toBe(20_000);
  });
});

import { buildPlan } from '../../../test/buildPlan';

const RESALE_FLAT = { type: 'HDB', price: 400_000 };
const NEW_FLAT = { ...RESALE_FLAT, saleType: 'NEW' };
const NEW_EC = { type: 'EC', saleType: 'NEW' };
const PR = { residency: 'SPR', monthlyIncome: 4_000 };

function listIssueKinds(overrides, ruleOverrides) {
  return buildPlan(overrides, ruleOverrides).assessment.eligibilityIssues.map(({ kind }) => kind);
}

/** Each buyer after the first earns 5,000. */
function buildBuyers(buyerCount, householdIncome) {
  return Array.from({ length: buyerCount }, (_, index) => ({
    monthlyIncome: index === 0 ? householdIncome - 5_000 * (buyerCount - 1) : 5_000,
  }));
}

describe('eligibility', () => {
  it.each([
    [
      'a foreigner beside a citizen buying a flat',
      { buyers: [{}, { residency: 'FOREIGNER' }], property: RESALE_FLAT },
      'FOREIGNER_BUYS_SUBSIDISED',
    ],
    ['two PRs buying a new flat', { buyers: [PR, PR], property: NEW_FLAT }, 'NO_CITIZEN_FOR_NEW_HOME'],
    [
      'two PRs with an HDB loan',
      { buyers: [PR, PR], property: RESALE_FLAT, loan: { source: 'HDB' } },
      'NO_CITIZEN_FOR_HDB_LOAN',
    ],
    ['a single buying a new EC', { property: NEW_EC }, 'SINGLE_BUYS_NEW_EC'],
    ['a single PR buying a flat', { buyers: [PR], property: RESALE_FLAT }, 'SINGLE_NOT_CITIZEN'],
    [
      'a single aged 34 buying a flat',
      { buyers: [{ age: 34 }], property: RESALE_FLAT },
      'SINGLE_BELOW_MIN_AGE',
    ],
  ])('refuses %s', (_, overrides, expectedKind) => {
    expect(listIssueKinds(overrides)).toEqual([expectedKind]);
  });

  it.each([
    ['a foreigner buying a resale EC', { buyers: [{ residency: 'FOREIGNER' }], property: { type: 'EC' } }],
    ['two PRs buying a resale flat with a bank loan', { buyers: [PR, PR], property: RESALE_FLAT }],
    ['a single aged 35 buying a flat', { buyers: [{ age: 35 }], property: RESALE_FLAT }],
    [
      'a lone buyer aged 25 with family',
      { buyers: [{ age: 25 }], hasFamilyOccupier: true, property: NEW_EC },
    ],
    [
      'any income on a resale flat with a bank loan',
      { buyers: buildBuyers(2, 90_000), property: RESALE_FLAT },
    ],
  ])('accepts %s', (_, overrides) => {
    expect(listIssueKinds(overrides)).toEqual([]);
  });

  describe.each([
    { name: 'a single buying a new flat', buyerCount: 1, property: NEW_FLAT, ceiling: 8_000 },
    { name: 'two buyers of a new flat', buyerCount: 2, property: NEW_FLAT, ceiling: 16_000 },
    { name: 'three buyers of a new flat', buyerCount: 3, property: NEW_FLAT, ceiling: 24_000 },
    { name: 'three buyers of a new EC', buyerCount: 3, property: NEW_EC, ceiling: 16_000 },
  ])('of $name', ({ buyerCount, property, ceiling }) => {
    it(`accepts an income of ${ceiling}`, () => {
      expect(listIssueKinds({ buyers: buildBuyers(buyerCount, ceiling), property })).toEqual([]);
    });

    it('refuses a dollar more', () => {
      expect(listIssueKinds({ buyers: buildBuyers(buyerCount, ceiling + 1), property })).toEqual([
        'INCOME_ABOVE_CEILING',
      ]);
    });
  });

  describe('of an extended family', () => {
    function listExtendedFamilyIssues(highestEarner) {
      const buyers = [{ monthlyIncome: 0 }, highestEarner, { monthlyIncome: 2_000 }];
      return buildPlan({ buyers, property: NEW_FLAT }).assessment.eligibilityIssues;
    }

    it('accepts one buyer whose income equals the family ceiling', () => {
      expect(listExtendedFamilyIssues({ monthlyIncome: 16_000 })).toEqual([]);
    });

    it('refuses one buyer whose salary and variable income exceed the family ceiling', () => {
      expect(listExtendedFamilyIssues({ monthlyIncome: 16_000, monthlyVariableIncome: 1 })).toEqual([
        { kind: 'BUYER_INCOME_ABOVE_GROUP_CEILING', income: 16_001, ceiling: 16_000 },
      ]);
    });

    it('accepts any income of one buyer on a resale flat with a bank loan', () => {
      expect(listIssueKinds({ buyers: buildBuyers(3, 90_000), property: RESALE_FLAT })).toEqual([]);
    });
  });

  it('takes the EC ceiling from its own rule', () => {
    expect(
      listIssueKinds({ buyers: buildBuyers(2, 18_000), property: NEW_EC }, { ecIncomeCeiling: 18_000 }),
    ).toEqual([]);
  });
});

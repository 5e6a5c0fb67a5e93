import { BUILT_IN_RULE_SET, ruleSetSchema } from '..';

const [FIRST_TIER] = BUILT_IN_RULE_SET.ltvTiers;

function listViolations(overrides) {
  const { error } = ruleSetSchema.safeParse({ ...BUILT_IN_RULE_SET, ...overrides });
  return error?.issues.map(({ message }) => message) ?? [];
}

function buildBands(...limits) {
  return limits.map((upTo) => ({ upTo, ratePct: 1 }));
}

describe('ruleSetSchema', () => {
  it('accepts the built-in rules', () => {
    expect(listViolations({})).toEqual([]);
  });

  it('accepts LTV plus minimum cash of exactly 100%', () => {
    expect(listViolations({ ltvTiers: [{ ...FIRST_TIER, maxLtv: 0.93, minCashPct: 7 }] })).toEqual([]);
  });

  it.each([
    ['LTV_PLUS_MIN_CASH_ABOVE_100', { ltvTiers: [{ ...FIRST_TIER, maxLtv: 0.96 }] }],
    ['LTV_PLUS_MIN_CASH_ABOVE_100', { ltvTiers: [{ ...FIRST_TIER, longTenureMinCashPct: 46 }] }],
    ['LTV_TIERS_OUT_OF_ORDER', { ltvTiers: [{ ...FIRST_TIER, loanCount: 1 }] }],
    ['BANDS_OUT_OF_ORDER', { bsdBands: buildBands(200_000, 200_000, null) }],
    ['LAST_BAND_NOT_OPEN', { bsdBands: buildBands(200_000) }],
    ['ABSD_RATES_OUT_OF_ORDER', { absdRates: BUILT_IN_RULE_SET.absdRates.slice(1) }],
  ])('reports %s', (expectedViolation, overrides) => {
    expect(listViolations(overrides)).toEqual([expectedViolation]);
  });
});

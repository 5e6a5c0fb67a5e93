import { buildSaleWorksheet } from '../../../test/buildSaleWorksheet';
import { BUILT_IN_RULE_SET, calculateSaleProceeds } from '..';

function calculateProceeds(overrides = {}, ruleSet = BUILT_IN_RULE_SET) {
  return calculateSaleProceeds(buildSaleWorksheet(overrides), ruleSet);
}

describe('calculateSaleProceeds', () => {
  it('nets 231,740 from 700,000 with a loan of 200,000, CPF of 250,000, a 2% agent and 3,000 in legal fees', () => {
    expect(calculateProceeds()).toMatchObject({
      netCash: 231_740,
      cpfRefund: 250_000,
      agentFee: 15_260,
      deficit: 0,
    });
  });

  it('limits the CPF refund to what is left after the loan', () => {
    expect(calculateProceeds({ outstandingLoan: 600_000 }).cpfRefund).toBe(100_000);
  });

  it('reports the fees as a deficit when the refund takes everything', () => {
    expect(calculateProceeds({ outstandingLoan: 600_000 })).toMatchObject({ netCash: 0, deficit: 18_260 });
  });

  it('refunds no CPF when the loan exceeds the price', () => {
    expect(calculateProceeds({ outstandingLoan: 750_000 })).toMatchObject({ cpfRefund: 0, deficit: 68_260 });
  });

  it('rounds net cash of 231,740.98 down', () => {
    expect(calculateProceeds({ salePrice: 700_001 }).netCash).toBe(231_740);
  });

  it('rounds a deficit of 18,260.02 up', () => {
    expect(calculateProceeds({ salePrice: 700_001, outstandingLoan: 600_000 }).deficit).toBe(18_261);
  });

  it('adds no dollar to the agent fee for floating-point error', () => {
    expect(calculateProceeds({ agentFeePct: 1.1 }).agentFee).toBe(8_393);
  });
});

describe('the seller’s stamp duty', () => {
  it.each([
    ['2025-07-04', '2025-07-04', 16],
    ['2025-07-04', '2026-07-03', 16],
    ['2025-07-04', '2026-07-04', 12],
    ['2025-07-04', '2027-07-03', 12],
    ['2025-07-04', '2027-07-04', 8],
    ['2025-07-04', '2028-07-03', 8],
    ['2025-07-04', '2028-07-04', 4],
    ['2025-07-04', '2029-07-03', 4],
    ['2025-07-04', '2029-07-04', 0],
    ['2025-07-03', '2025-07-03', 12],
    ['2025-07-03', '2026-07-02', 12],
    ['2025-07-03', '2026-07-03', 8],
    ['2025-07-03', '2027-07-02', 8],
    ['2025-07-03', '2027-07-03', 4],
    ['2025-07-03', '2028-07-02', 4],
    ['2025-07-03', '2028-07-03', 0],
    ['2024-02-29', '2027-02-28', 4],
    ['2024-02-29', '2027-03-01', 0],
    ['2028-02-29', '2032-02-28', 4],
    ['2028-02-29', '2032-02-29', 0],
  ])('on a home bought on %s and sold on %s is %d%%', (purchaseDate, saleDate, expectedRatePct) => {
    expect(calculateProceeds({ purchaseDate, saleDate }).ssd).toBe(7_000 * expectedRatePct);
  });

  it('takes the first year’s rate when the sale date precedes the purchase date', () => {
    expect(calculateProceeds({ purchaseDate: '2027-06-01', saleDate: '2025-01-10' }).ssd).toBe(112_000);
  });

  it('reduces the net cash', () => {
    expect(calculateProceeds({ purchaseDate: '2026-06-01' }).netCash).toBe(119_740);
  });

  it('rounds down to the dollar', () => {
    expect(calculateProceeds({ purchaseDate: '2026-06-01', salePrice: 700_006 }).ssd).toBe(112_000);
  });

  it('follows edited rates', () => {
    const ruleSet = { ...BUILT_IN_RULE_SET, ssdRatesPct: [20] };

    expect(calculateProceeds({ purchaseDate: '2026-06-01' }, ruleSet).ssd).toBe(140_000);
  });

  it('has no terms without a purchase date', () => {
    expect(calculateProceeds({ purchaseDate: null }).ssdTerms).toBeNull();
  });
});

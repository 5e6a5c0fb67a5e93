import { BUILT_IN_RULE_SET, findMaxPrice } from '..';
import { buildPlanInput } from '../../../test/buildPlanInput';

function findPrice(overrides) {
  return findMaxPrice(buildPlanInput(overrides), BUILT_IN_RULE_SET);
}

describe('findMaxPrice', () => {
  it('is null when the lowest price is not affordable', () => {
    expect(findPrice({ funds: { cash: 0 } })).toBeNull();
  });

  it('is null when the buyer is not eligible', () => {
    expect(findPrice({ buyers: [{ age: 34 }], property: { type: 'HDB' } })).toBeNull();
  });

  it('stops at the top of the price range', () => {
    expect(findPrice({ funds: { cash: 20_000_000, otherFunds: 5_000_000 } })).toBe(20_000_000);
  });

  // The expected prices come from a scan of every multiple of 1,000.
  it.each([
    {
      buyer: { age: 35, monthlyIncome: 3_600 },
      funds: { cash: 10_000, cpfOA: 50_000, saleProceeds: 60_000, cpfRefundFromSale: 250_000 },
      otherCosts: 50_000,
      expectedPrice: 522_000,
    },
    {
      buyer: { age: 46, monthlyIncome: 4_100 },
      funds: { cash: 5_000, cpfOA: 140_000, saleProceeds: 90_000, cpfRefundFromSale: 210_000 },
      otherCosts: 60_000,
      expectedPrice: 584_000,
    },
  ])(
    'finds $expectedPrice above lower prices that a short lease makes unaffordable',
    ({ buyer, funds, otherCosts, expectedPrice }) => {
      const property = { type: 'HDB', remainingLeaseYears: 43 };

      expect(
        findPrice({ buyers: [buyer], property, loan: { source: 'HDB' }, funds, costs: { otherCosts } }),
      ).toBe(expectedPrice);
    },
  );
});

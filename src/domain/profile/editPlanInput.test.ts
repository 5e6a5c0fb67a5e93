import { addBuyer, planInputSchema, removeBuyer, repriceProperty, setPropertyType, updateBuyer } from '..';
import { buildPlanInput } from '../../../test/buildPlanInput';

describe('setPropertyType', () => {
  it('leaves a valid input when a flat with an HDB loan becomes a private home', () => {
    const input = buildPlanInput({ property: { type: 'HDB' }, loan: { source: 'HDB' } });

    expect(planInputSchema.parse(setPropertyType(input, 'PRIVATE')).loan.source).toBe('BANK');
  });

  it.each([
    ['EC', 'NEW'],
    ['HDB', 'RESALE'],
  ])('starts %s as %s', (type, expectedSaleType) => {
    const input = buildPlanInput({ property: { saleType: 'NEW' } });

    expect(setPropertyType(input, type).property.saleType).toBe(expectedSaleType);
  });
});

describe('updateBuyer', () => {
  it('clears housing instalments when housing loans become 0', () => {
    const input = buildPlanInput({ buyers: [{ housingLoansOutstanding: 1, monthlyHousingDebt: 2_000 }] });

    expect(updateBuyer(input, 0, { housingLoansOutstanding: 0 }).buyers[0].monthlyHousingDebt).toBe(0);
  });
});

describe('addBuyer', () => {
  it('adds a buyer with no income', () => {
    expect(addBuyer(buildPlanInput()).buyers[1].monthlyIncome).toBe(0);
  });

  it('adds no fifth buyer', () => {
    expect(addBuyer(buildPlanInput({ buyers: [{}, {}, {}, {}] })).buyers).toHaveLength(4);
  });
});

describe('removeBuyer', () => {
  it('removes the buyer at the index', () => {
    const input = buildPlanInput({ buyers: [{ age: 30 }, { age: 40 }, { age: 50 }] });

    expect(removeBuyer(input, 1).buyers.map(({ age }) => age)).toEqual([30, 50]);
  });

  it('does not treat the remaining pair as married', () => {
    expect(
      removeBuyer(buildPlanInput({ isMarriedCouple: true, buyers: [{}, {}, {}] }), 0).isMarriedCouple,
    ).toBe(false);
  });

  it('keeps the last buyer', () => {
    expect(removeBuyer(buildPlanInput(), 0).buyers).toHaveLength(1);
  });
});

describe('repriceProperty', () => {
  it.each([
    [700_000, 680_000],
    [110_000, 100_000],
  ])('at a price of %d moves a valuation 20,000 below it to %d', (price, expectedValuation) => {
    const { property } = buildPlanInput({ property: { price: 600_000, valuation: 580_000 } });

    expect(repriceProperty(property, price).valuation).toBe(expectedValuation);
  });
});

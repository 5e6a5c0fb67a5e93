import { applySaleWorksheet, BUILT_IN_RULE_SET, getSaleWorksheetStatus, revertSaleWorksheet } from '..';
import { buildPlanInput } from '../../../test/buildPlanInput';
import { buildSaleWorksheet } from '../../../test/buildSaleWorksheet';

/** Leaves a deficit of 18,260 and a CPF refund of 100,000. */
const DEFICIT_WORKSHEET = buildSaleWorksheet({ outstandingLoan: 600_000 });

function applyWorksheet(worksheet, funds = {}) {
  return applySaleWorksheet(worksheet, buildPlanInput({ funds }), BUILT_IN_RULE_SET);
}

function getStatus(worksheet, funds = {}) {
  return getSaleWorksheetStatus(worksheet, buildPlanInput({ funds }), BUILT_IN_RULE_SET);
}

describe('applySaleWorksheet', () => {
  it('subtracts a deficit from cash and replaces earlier sale proceeds with 0', () => {
    const { input } = applyWorksheet(DEFICIT_WORKSHEET, { saleProceeds: 50_000 });

    expect(input.funds).toMatchObject({ cash: 131_740, saleProceeds: 0, cpfRefundFromSale: 100_000 });
  });

  it('subtracts a deficit once when an input changes between two calls', () => {
    const { input, saleWorksheet } = applyWorksheet(DEFICIT_WORKSHEET);

    const result = applyWorksheet(saleWorksheet, { ...input.funds, cpfRefundFromSale: 0 });

    expect(result.input.funds.cash).toBe(131_740);
  });

  it('adds an earlier deduction back when the deficit is gone', () => {
    const { input } = applyWorksheet(buildSaleWorksheet({ deductedFromCash: 18_260 }), { cash: 131_740 });

    expect(input.funds.cash).toBe(150_000);
  });

  it('keeps cash within its range when it adds a deduction back', () => {
    const { input } = applyWorksheet(buildSaleWorksheet({ deductedFromCash: 18_260 }), { cash: 20_000_000 });

    expect(input.funds.cash).toBe(20_000_000);
  });

  it('changes nothing when the deficit exceeds the cash', () => {
    expect(applyWorksheet(DEFICIT_WORKSHEET, { cash: 18_259 })).toEqual({
      input: buildPlanInput({ funds: { cash: 18_259 } }),
      saleWorksheet: DEFICIT_WORKSHEET,
    });
  });
});

describe('getSaleWorksheetStatus', () => {
  it('accepts a deficit that equals the cash', () => {
    expect(getStatus(DEFICIT_WORKSHEET, { cash: 18_260 })).toBe('READY');
  });

  it('stays applied after the deficit has taken all the cash', () => {
    const { input, saleWorksheet } = applyWorksheet(DEFICIT_WORKSHEET, { cash: 18_260 });

    expect(getStatus(saleWorksheet, input.funds)).toBe('APPLIED');
  });

  it('requires a purchase date', () => {
    expect(getStatus(buildSaleWorksheet({ purchaseDate: null }))).toBe('NO_PURCHASE_DATE');
  });
});

describe('revertSaleWorksheet', () => {
  it('restores the input from before a deficit was applied', () => {
    const { input, saleWorksheet } = applyWorksheet(DEFICIT_WORKSHEET);

    expect(revertSaleWorksheet(saleWorksheet, input, BUILT_IN_RULE_SET)).toEqual(buildPlanInput());
  });

  it('keeps sale proceeds that did not come from the worksheet', () => {
    const input = buildPlanInput({ funds: { saleProceeds: 50_000 } });

    expect(revertSaleWorksheet(buildSaleWorksheet(), input, BUILT_IN_RULE_SET)).toEqual(input);
  });
});

import { buildPlanInput } from '../../../test/buildPlanInput';
import { buildSaleWorksheet } from '../../../test/buildSaleWorksheet';
import { BUILT_IN_RULE_SET } from '../../domain';
import { describeSaleWorksheet } from './describeSaleWorksheet';

function describeSale(worksheet, funds) {
  return describeSaleWorksheet(worksheet, buildPlanInput({ funds }), BUILT_IN_RULE_SET);
}

describe('describeSaleWorksheet', () => {
  it('lists the entries and the result while they match the inputs', () => {
    expect(describeSale(buildSaleWorksheet(), { saleProceeds: 231_740, cpfRefundFromSale: 250_000 })).toEqual(
      [
        { label: 'Purchase date', value: '1 Mar 2015' },
        { label: 'Sale date', value: '10 Jan 2027' },
        { label: 'CPF used with interest', value: 'S$250,000' },
        { label: 'Sale price', value: 'S$700,000' },
        { label: 'Outstanding loan', value: '−S$200,000' },
        { label: 'CPF refund', value: '−S$250,000' },
        { label: 'Agent fee, 2%\u00A0+\u00A0GST', value: '−S$15,260' },
        { label: 'Legal fees', value: '−S$3,000' },
        { label: 'Seller’s stamp duty', value: 'S$0' },
        { label: 'Net cash', value: 'S$231,740' },
      ],
    );
  });

  it('ends with a deficit that was deducted from cash', () => {
    const worksheet = buildSaleWorksheet({ outstandingLoan: 600_000, deductedFromCash: 18_260 });

    expect(describeSale(worksheet, { cpfRefundFromSale: 100_000 })?.at(-1)).toEqual({
      label: 'Deficit, taken from cash on hand',
      value: '−S$18,260',
    });
  });

  it('returns null once an input differs from the result', () => {
    expect(
      describeSale(buildSaleWorksheet(), { saleProceeds: 231_741, cpfRefundFromSale: 250_000 }),
    ).toBeNull();
  });

  it('returns null without a worksheet', () => {
    expect(describeSale(null, {})).toBeNull();
  });
});

import type { SaleWorksheet } from '../src/domain';

/** Without overrides, it gives net cash of 231,740 and a CPF refund of 250,000. */
export function buildSaleWorksheet(overrides: Partial<SaleWorksheet> = {}): SaleWorksheet {
  return {
    salePrice: 700_000,
    outstandingLoan: 200_000,
    cpfUsedWithInterest: 250_000,
    agentFeePct: 2,
    legalFees: 3_000,
    purchaseDate: '2015-03-01',
    saleDate: '2027-01-10',
    deductedFromCash: 0,
    ...overrides,
  };
}

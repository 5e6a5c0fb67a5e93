import { z } from 'zod';
import { createRangeSchema } from '../numericRange';
import { INPUT_RANGES } from './inputRanges';

export const saleWorksheetSchema = z.strictObject({
  salePrice: createRangeSchema(INPUT_RANGES.price),
  outstandingLoan: createRangeSchema(INPUT_RANGES.loanAmount),
  cpfUsedWithInterest: createRangeSchema(INPUT_RANGES.cpfAmount),
  /** Before GST. */
  agentFeePct: createRangeSchema(INPUT_RANGES.agentFeePct),
  legalFees: createRangeSchema(INPUT_RANGES.legalFees),
  /** null until chosen: a default date would decide the seller's stamp duty unseen. */
  purchaseDate: z.iso.date().nullable(),
  /** Stored, so that the seller's stamp duty of a saved profile does not change with the clock. */
  saleDate: z.iso.date(),
  /** The deficit already subtracted from `funds.cash`, so that it is subtracted only once. */
  deductedFromCash: createRangeSchema(INPUT_RANGES.cashAmount),
});

export type SaleWorksheet = z.infer<typeof saleWorksheetSchema>;

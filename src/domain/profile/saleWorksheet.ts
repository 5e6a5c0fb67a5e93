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
  purchaseDate: z.iso.date(),
  /** Stored, so that the seller's stamp duty of a saved profile does not change with the clock. */
  saleDate: z.iso.date(),
});

export type SaleWorksheet = z.infer<typeof saleWorksheetSchema>;

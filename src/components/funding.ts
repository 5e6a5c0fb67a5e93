import type { BarSegment } from '../ui/StackedBar';

/** A `Stage`, the totals of the stages, or the split of an instalment. */
export interface Funding {
  fromCash: number;
  fromCpf: number;
  fromLoan?: number;
  shortfall?: number;
}

export function listFundingSegments({
  fromCash,
  fromCpf,
  fromLoan = 0,
  shortfall = 0,
}: Funding): BarSegment[] {
  return [
    { label: 'Cash', amount: fromCash, color: 'cash' },
    { label: 'CPF', amount: fromCpf, color: 'cpf' },
    { label: 'Loan', amount: fromLoan, color: 'loan' },
    { label: 'Short', amount: shortfall, color: 'danger' },
  ];
}

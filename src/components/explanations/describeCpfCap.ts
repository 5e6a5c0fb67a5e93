import type { InstalmentSplit } from '../../domain';
import { formatCount } from '../../format/number';

/** null unless a short lease stops CPF from paying instalments. */
export function describeCpfCap({ cpfPaymentCount }: InstalmentSplit): string | null {
  if (cpfPaymentCount === null) return null;
  return cpfPaymentCount === 0
    ? 'The short lease leaves no CPF for instalments, so they are all cash.'
    : `The short lease limits CPF to about ${formatCount(cpfPaymentCount, 'instalment')}. The rest are all cash.`;
}

import {
  convertFractionToPct,
  type AffordabilityStatus,
  type ChargeKind,
  type LoanLimitKind,
  type PlanInput,
  type Property,
  type Residency,
} from '../domain';
import { formatPercent } from '../format/number';

export const STATUS_LABELS: Record<AffordabilityStatus, string> = {
  AFFORDABLE: 'Affordable',
  NOT_AFFORDABLE: 'Not affordable',
  NOT_ELIGIBLE: 'Not eligible',
};

export const RESIDENCY_LABELS: Record<Residency, string> = {
  SC: 'Citizen',
  SPR: 'PR',
  FOREIGNER: 'Foreigner',
};

export const CHARGE_LABELS: Record<ChargeKind, string> = {
  BSD: 'Buyer’s stamp duty',
  ABSD: 'Additional buyer’s stamp duty',
  LEGAL_FEES: 'Legal fees',
  MORTGAGE_DUTY: 'Mortgage duty',
  AGENT_FEE: 'Agent fee with GST',
  OTHER_COSTS: 'Other costs',
};

export const LOAN_CAP_REASONS: Record<LoanLimitKind, string> = {
  LTV: 'the most that the home’s value allows (LTV)',
  TDSR: 'the most that your income and debts allow (TDSR)',
  MSR: 'the most that your income allows (MSR)',
  AFTER_CPF: 'the most that HDB lends after your CPF is used',
};

/** By the count of properties already owned. */
export const PROPERTY_ORDINALS = ['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Sixth'];

const PROPERTY_LABELS: Record<Property['type'], Record<Property['saleType'], string>> = {
  HDB: { RESALE: 'HDB resale', NEW: 'New HDB flat' },
  EC: { RESALE: 'EC resale', NEW: 'New EC' },
  PRIVATE: { RESALE: 'Private resale', NEW: 'New launch' },
};

export function describeProperty({ property }: PlanInput): string {
  return PROPERTY_LABELS[property.type][property.saleType];
}

/** "55%" for a rule that is stored as 0.55. */
export function formatFraction(fraction: number): string {
  return formatPercent(convertFractionToPct(fraction));
}

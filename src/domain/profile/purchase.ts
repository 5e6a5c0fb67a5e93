import type { Buyer, PlanInput, Property } from './planInput';

/** `PRIVATE_RESALE` and `NEW_LAUNCH` also cover an executive condominium (EC). */
export type PurchaseRoute = 'PRIVATE_RESALE' | 'HDB_RESALE' | 'NEW_FLAT' | 'NEW_LAUNCH';

/** The classifications of a purchase on which the rules branch. */
export interface Purchase {
  route: PurchaseRoute;
  isFlat: boolean;
  isNew: boolean;
  /** An HDB flat or a new EC. */
  isSubsidised: boolean;
  isHdbLoan: boolean;
  /** Buyers who have CPF accounts. */
  members: Buyer[];
  /** A treaty ABSD rate is not citizenship. */
  hasCitizen: boolean;
  /** A lone buyer who does not apply with family. */
  isSingle: boolean;
  isMarriedCouple: boolean;
  /** null for a new home, a long lease or freehold. */
  remainingLeaseYears: number | null;
}

export function isCitizen(buyer: Buyer): boolean {
  return buyer.residency === 'SC';
}

export function isCpfMember(buyer: Buyer): boolean {
  return buyer.residency !== 'FOREIGNER';
}

function getRoute({ type, saleType }: Property): PurchaseRoute {
  if (type === 'HDB') return saleType === 'NEW' ? 'NEW_FLAT' : 'HDB_RESALE';
  return saleType === 'NEW' ? 'NEW_LAUNCH' : 'PRIVATE_RESALE';
}

export function classifyPurchase(input: PlanInput): Purchase {
  const { buyers, property } = input;
  const isFlat = property.type === 'HDB';
  const isNew = property.saleType === 'NEW';
  return {
    route: getRoute(property),
    isFlat,
    isNew,
    isSubsidised: isFlat || (property.type === 'EC' && isNew),
    isHdbLoan: input.loan.source === 'HDB',
    members: buyers.filter(isCpfMember),
    hasCitizen: buyers.some(isCitizen),
    isSingle: buyers.length === 1 && !input.hasFamilyOccupier,
    isMarriedCouple: buyers.length === 2 && input.isMarriedCouple,
    remainingLeaseYears: isNew ? null : property.remainingLeaseYears,
  };
}

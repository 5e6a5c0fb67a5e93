import { bindDate, defineFixedSection } from './fixedSection';
import { ABSD_GROUP, BSD_GROUP, SSD_GROUP } from './groups/dutyGroups';
import { CPF_GROUP, ELIGIBILITY_GROUP, FEE_GROUP } from './groups/householdGroups';
import { HDB_LOAN_GROUP, INCOME_TEST_GROUP, LTV_GROUP, TENURE_GROUP } from './groups/loanGroups';
import type { RuleSection } from './rule';

/** When every group's `sources` were last checked. */
export const SOURCES_CHECKED_ON = '2027-01-10';

export const RULE_GROUPS = {
  LTV: LTV_GROUP,
  INCOME_TESTS: INCOME_TEST_GROUP,
  TENURE: TENURE_GROUP,
  HDB_LOAN: HDB_LOAN_GROUP,
  BSD: BSD_GROUP,
  ABSD: ABSD_GROUP,
  SSD: SSD_GROUP,
  CPF: CPF_GROUP,
  ELIGIBILITY: ELIGIBILITY_GROUP,
  FEES: FEE_GROUP,
};

export type RuleGroupId = keyof typeof RULE_GROUPS;

/** The date describes the whole rule set, so it belongs to no group. */
export const EFFECTIVE_DATE_SECTION = defineFixedSection('Rule date', [
  bindDate('effectiveFrom', { label: 'Effective date', hint: 'Printed on every report' }),
]);

export const RULE_SECTIONS: RuleSection[] = [
  EFFECTIVE_DATE_SECTION,
  ...Object.values(RULE_GROUPS).flatMap(({ sections }) => sections),
];

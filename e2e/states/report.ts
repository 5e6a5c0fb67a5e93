import type { Page } from 'playwright-core';
import { BUILT_IN_RULE_SET } from '../../src/domain';
import { SAMPLE_PREPARED_BY } from '../../test/samplePreparedBy';
import { LARGEST_PURCHASE } from '../../test/cases/largestPurchase';
import { PURCHASE_CASES } from '../../test/cases/purchaseCases';
import { tapButton } from '../harness/controls';
import type { ScreenState } from '../harness/screenState';
import { seedOpenProfile } from '../harness/seedOpenProfile';
import { scrollIntoView } from '../harness/touch';

const HDB_RESALE = seedOpenProfile(PURCHASE_CASES.hdbResale.overrides);
const LARGEST = {
  ...seedOpenProfile(LARGEST_PURCHASE, 'Upgrade to a new launch after selling the flat, second offer'),
  preparedBy: SAMPLE_PREPARED_BY,
  ruleSet: { ...BUILT_IN_RULE_SET, tdsrCap: 0.6 },
};

function openReport(page: Page) {
  return tapButton(page, 'Report');
}

function defineSectionState(name: string, heading: string): ScreenState {
  return {
    name,
    seed: LARGEST,
    steps: async (page) => {
      await openReport(page);
      await scrollIntoView(page.getByRole('heading', { name: heading }), 'start');
    },
  };
}

export const REPORT_STATES: ScreenState[] = [
  { name: 'report-preview', seed: HDB_RESALE, steps: openReport },
  { name: 'report-largest', seed: LARGEST, steps: openReport },
  {
    name: 'report-generating',
    controls: { faults: { print: 'hang' } },
    isTransient: true,
    steps: openReport,
  },
  {
    name: 'report-failure',
    seed: HDB_RESALE,
    controls: { faults: { print: 'fail' } },
    isTransient: true,
    steps: openReport,
  },
  {
    name: 'report-email-disabled',
    seed: seedOpenProfile({ buyers: [{ age: 30 }], property: { type: 'HDB', price: 500_000 } }),
    controls: { isMailAvailable: false },
    steps: openReport,
  },
  {
    name: 'report-email-cancelled',
    seed: seedOpenProfile(PURCHASE_CASES.shortOfDuty.overrides, 'Client B'),
    controls: { isMailCancelled: true },
    isTransient: true,
    steps: async (page) => {
      await openReport(page);
      await tapButton(page, 'Email');
    },
  },
  defineSectionState('report-inputs', 'What this plan assumes'),
  defineSectionState('report-workings', 'Edited rules'),
  defineSectionState('report-repayment', 'Repayment by year'),
];

import type { Page } from 'playwright-core';
import { BUILT_IN_RULE_SET } from '../../src/domain';
import { SAMPLE_PREPARED_BY } from '../../test/samplePreparedBy';
import { LARGEST_PURCHASE } from '../../test/cases/largestPurchase';
import { PURCHASE_CASES } from '../../test/cases/purchaseCases';
import { tapButton } from '../harness/controls';
import type { ScreenState } from '../harness/screenState';
import { seedOpenProfile } from '../harness/seedOpenProfile';
import { scrollIntoView } from '../harness/touch';

const MAX_SCROLL_COUNT = 20;

const HDB_RESALE = seedOpenProfile(PURCHASE_CASES.hdbResale.overrides);
const LARGEST = {
  ...seedOpenProfile(LARGEST_PURCHASE, 'Upgrade to a new launch after selling the flat, second offer'),
  preparedBy: SAMPLE_PREPARED_BY,
  ruleSet: { ...BUILT_IN_RULE_SET, tdsrCap: 0.6 },
};

function openReport(page: Page) {
  return tapButton(page, 'Report');
}

/** The list mounts a section only as it comes near. */
async function scrollToHeading(page: Page, name: string) {
  const headings = page.getByRole('group', { name: 'Report preview' }).getByRole('heading');
  const heading = page.getByRole('heading', { name });
  for (let scrollCount = 0; scrollCount < MAX_SCROLL_COUNT && !(await heading.isVisible()); scrollCount += 1)
    await scrollIntoView(headings.last(), 'start');
  await scrollIntoView(heading, 'start');
}

function defineSectionState(name: string, heading: string): ScreenState {
  return {
    name,
    seed: LARGEST,
    steps: async (page) => {
      await openReport(page);
      await scrollToHeading(page, heading);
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

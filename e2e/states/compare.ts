import type { Page } from 'playwright-core';
import { buildPlanInput, type PlanInputOverrides } from '../../test/buildPlanInput';
import { buildProfile } from '../../test/buildProfile';
import { PURCHASE_CASES } from '../../test/cases/purchaseCases';
import { openTab, tapButton, tapRadio } from '../harness/controls';
import type { ScreenState } from '../harness/screenState';
import { seedOpenProfile } from '../harness/seedOpenProfile';
import { scrollIntoView, tapElement } from '../harness/touch';

function buildNamedProfile(name: string, overrides: PlanInputOverrides) {
  return buildProfile({ name, ...buildPlanInput(overrides) });
}

const PROFILES = [
  buildNamedProfile('Client A', PURCHASE_CASES.hdbResale.overrides),
  buildNamedProfile('Client B', PURCHASE_CASES.shortOfDuty.overrides),
  buildNamedProfile('New EC', PURCHASE_CASES.newEc.overrides),
  buildNamedProfile('Right-sizing at 55', PURCHASE_CASES.rightSizer.overrides),
];

const HIGH_EARNER = { monthlyIncome: 500_000 };
const LARGEST_PROFILES = [
  buildNamedProfile('Four buyers, new launch by the river, with the longest name!', {
    buyers: [HIGH_EARNER, HIGH_EARNER, HIGH_EARNER, HIGH_EARNER],
    property: { price: 20_000_000, saleType: 'NEW' },
    funds: { cash: 20_000_000 },
  }),
  buildNamedProfile('Foreign buyer', {
    buyers: [{ residency: 'FOREIGNER' }],
    property: { price: 20_000_000 },
    funds: { cash: 10_000_000 },
  }),
  buildNamedProfile('Not eligible', { buyers: [{ age: 21 }], property: { type: 'HDB', price: 20_000_000 } }),
];

async function openCompare(page: Page) {
  await openTab(page, 'Profiles');
  await tapButton(page, 'Compare');
}

async function selectProfiles(page: Page, profileCount: number) {
  await openCompare(page);
  for (let index = 0; index < profileCount; index++) await tapElement(page.getByRole('checkbox').nth(index));
}

async function compareThree(page: Page) {
  await selectProfiles(page, 3);
  await tapButton(page, 'Compare 3 profiles');
}

const DRAFT_SEED = seedOpenProfile(PURCHASE_CASES.hdbResale.overrides);

/** Compares a saved HDB loan with an unsaved change to a bank loan. */
async function compareDraft(page: Page) {
  await tapButton(page, 'Buyers');
  await tapButton(page, 'Loan');
  await tapRadio(page, 'Bank loan');
  await openCompare(page);
}

export const COMPARE_STATES: ScreenState[] = [
  { name: 'compare-empty', steps: openCompare },
  { name: 'compare-picker', seed: { profiles: PROFILES }, steps: openCompare },
  {
    name: 'compare-picker-selected',
    seed: { profiles: LARGEST_PROFILES },
    steps: (page) => selectProfiles(page, 3),
  },
  {
    name: 'compare-picker-no-match',
    seed: { profiles: PROFILES },
    steps: async (page) => {
      await selectProfiles(page, 1);
      await page.getByRole('searchbox').last().fill('Penthouse');
    },
  },
  { name: 'compare-three', seed: { profiles: PROFILES }, steps: compareThree },
  {
    name: 'compare-end',
    seed: { profiles: PROFILES },
    steps: async (page) => {
      await compareThree(page);
      await scrollIntoView(page.getByText(/^\+ and −/));
    },
  },
  { name: 'compare-largest-amounts', seed: { profiles: LARGEST_PROFILES }, steps: compareThree },
  { name: 'compare-draft', seed: DRAFT_SEED, steps: compareDraft },
  {
    name: 'compare-inputs',
    seed: DRAFT_SEED,
    steps: async (page) => {
      await compareDraft(page);
      await openTab(page, 'Inputs');
    },
  },
  {
    name: 'compare-inputs-largest-amounts',
    seed: { profiles: LARGEST_PROFILES },
    steps: async (page) => {
      await compareThree(page);
      await openTab(page, 'Inputs');
    },
  },
];

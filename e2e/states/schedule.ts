import type { Page } from 'playwright-core';
import type { PlanInputOverrides } from '../../test/buildPlanInput';
import { LARGEST_PURCHASE } from '../../test/cases/largestPurchase';
import { PURCHASE_CASES } from '../../test/cases/purchaseCases';
import { openTab, tapButton } from '../harness/controls';
import type { ScreenState } from '../harness/screenState';
import { seedOpenProfile } from '../harness/seedOpenProfile';
import { scrollIntoView } from '../harness/touch';

const {
  defaultProfile,
  hdbResale,
  newFlat,
  newLaunch,
  lateProceeds,
  shortOfDuty,
  rightSizer,
  secondProperty,
  newEc,
} = PURCHASE_CASES;

const NO_LOAN: PlanInputOverrides = { loan: { isAmountManual: true, amount: 0 }, funds: { cash: 1_000_000 } };
const NOT_ELIGIBLE: PlanInputOverrides = {
  buyers: [{ residency: 'FOREIGNER' }],
  property: { type: 'HDB', price: 600_000 },
};

function defineState(
  tab: 'Payments' | 'Funds' | 'Instalments',
  name: string,
  overrides: PlanInputOverrides,
  runLastSteps?: (page: Page) => Promise<void>,
): ScreenState {
  return {
    name: `schedule-${tab.toLowerCase()}-${name}`,
    seed: seedOpenProfile(overrides),
    steps: async (page) => {
      await openTab(page, 'Schedule');
      await openTab(page, tab);
      await runLastSteps?.(page);
    },
  };
}

async function openYear(page: Page) {
  await tapButton(page, /^Year 9,/);
  await scrollIntoView(page.getByRole('button', { name: /^Year 8,/ }), 'start');
}

export const SCHEDULE_STATES: ScreenState[] = [
  defineState('Payments', 'private-resale', defaultProfile.overrides),
  defineState('Payments', 'hdb-resale', hdbResale.overrides),
  defineState('Payments', 'new-flat', newFlat.overrides),
  defineState('Payments', 'new-launch', newLaunch.overrides),
  defineState('Payments', 'one-short', shortOfDuty.overrides),
  defineState('Payments', 'several-short', lateProceeds.overrides),
  defineState('Payments', 'no-loan', NO_LOAN),
  defineState('Payments', 'not-eligible', NOT_ELIGIBLE),
  defineState('Payments', 'largest', LARGEST_PURCHASE),
  defineState('Payments', 'total', newLaunch.overrides, (page) =>
    scrollIntoView(page.getByText('Monthly instalments', { exact: true }), 'start'),
  ),
  defineState('Funds', 'sale', rightSizer.overrides),
  defineState('Funds', 'short', newFlat.overrides),
  defineState('Funds', 'top-up', newEc.overrides),
  defineState('Payments', 'top-up-above-cash', { funds: { cash: 50_000, cpfTopUp: 80_000 } }),
  defineState('Funds', 'set-aside', secondProperty.overrides, (page) =>
    scrollIntoView(page.getByText(/^The first S\$/)),
  ),
  defineState('Funds', 'largest', LARGEST_PURCHASE),
  defineState('Instalments', 'level', hdbResale.overrides),
  defineState('Instalments', 'months', hdbResale.overrides, openYear),
  defineState('Instalments', 'rising', newLaunch.overrides),
  defineState('Instalments', 'no-loan', NO_LOAN),
  defineState('Instalments', 'largest', LARGEST_PURCHASE, openYear),
];

import type { Page } from 'playwright-core';
import { PURCHASE_CASES } from '../../test/cases/purchaseCases';
import { tapButton } from '../harness/controls';
import type { ScreenState } from '../harness/screenState';
import { seedOpenProfile } from '../harness/seedOpenProfile';

async function switchToGroup(page: Page, title: string) {
  await tapButton(page, 'Buyers');
  await tapButton(page, title);
}

const HDB_RESALE = seedOpenProfile(PURCHASE_CASES.hdbResale.overrides);

export const PLANNER_STATES: ScreenState[] = [
  { name: 'planner-first-launch' },
  { name: 'planner-affordable', seed: HDB_RESALE, steps: (page) => switchToGroup(page, 'Property') },
  {
    name: 'planner-keypad',
    seed: seedOpenProfile(PURCHASE_CASES.shortOfDuty.overrides, 'Client B'),
    isTransient: true,
    steps: async (page) => {
      await switchToGroup(page, 'Funds');
      await tapButton(page, /^Cash on hand, /);
    },
  },
  { name: 'planner-explain-max-loan', seed: HDB_RESALE, steps: (page) => tapButton(page, /^Max loan/) },
];

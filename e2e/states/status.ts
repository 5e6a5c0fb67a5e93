import type { Page } from 'playwright-core';
import { PURCHASE_CASES } from '../../test/cases/purchaseCases';
import { tapButton } from '../harness/controls';
import type { ScreenState } from '../harness/screenState';
import { seedOpenProfile } from '../harness/seedOpenProfile';

const OWNER = {
  monthlyIncome: 60_000,
  propertiesOwned: 1,
  housingLoansOutstanding: 1,
  monthlyHousingDebt: 12_000,
};

function openStatusSheet(page: Page) {
  return tapButton(page, /^(Affordable|Not affordable|Not eligible), /);
}

export const STATUS_STATES: ScreenState[] = [
  { name: 'status-affordable', steps: openStatusSheet },
  {
    name: 'status-affordable-with-suggestion',
    seed: seedOpenProfile({ buyers: [{ monthlyIncome: 7_000 }], property: { price: 900_000 } }),
    steps: openStatusSheet,
  },
  {
    name: 'status-not-affordable',
    seed: seedOpenProfile(PURCHASE_CASES.lateProceeds.overrides),
    steps: openStatusSheet,
  },
  {
    name: 'status-top-up-above-cash',
    seed: seedOpenProfile({ funds: { cash: 50_000, cpfTopUp: 80_000 } }),
    steps: openStatusSheet,
  },
  {
    name: 'status-applied',
    seed: seedOpenProfile({ buyers: [{ age: 41 }], funds: { cash: 100_000 } }),
    steps: async (page) => {
      await openStatusSheet(page);
      await tapButton(page, 'Apply: Borrow over 24 years');
    },
  },
  {
    name: 'status-largest-amounts',
    seed: seedOpenProfile({
      buyers: [OWNER, OWNER],
      isMarriedCouple: true,
      property: { price: 20_000_000, valuation: 19_500_000 },
      funds: { cash: 7_500_000 },
    }),
    steps: openStatusSheet,
  },
  {
    name: 'status-no-price',
    seed: seedOpenProfile({ funds: { cash: 0, cpfOA: 0 } }),
    steps: openStatusSheet,
  },
  {
    name: 'status-extended-family',
    seed: seedOpenProfile({
      buyers: [{ monthlyIncome: 20_000 }, { monthlyIncome: 0 }, { monthlyIncome: 0 }],
      property: { type: 'HDB', saleType: 'NEW', price: 600_000 },
    }),
    steps: openStatusSheet,
  },
  {
    name: 'status-not-eligible',
    seed: seedOpenProfile({ buyers: [{ age: 30 }], property: { type: 'HDB' }, loan: { source: 'HDB' } }),
    steps: openStatusSheet,
  },
];

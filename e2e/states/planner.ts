import type { Page } from 'playwright-core';
import { BUILT_IN_RULE_SET } from '../../src/domain';
import type { PlanInputOverrides } from '../../test/buildPlanInput';
import { PURCHASE_CASES } from '../../test/cases/purchaseCases';
import { dragSlider, tapButton } from '../harness/controls';
import { enterValue, getValuePill, typeValue } from '../harness/keypad';
import { expandAllGroups, switchToGroup } from '../harness/planner';
import type { ScreenState } from '../harness/screenState';
import { seedOpenProfile } from '../harness/seedOpenProfile';
import { scrollIntoView } from '../harness/touch';

const HDB_RESALE = seedOpenProfile(PURCHASE_CASES.hdbResale.overrides);
const SHORT_OF_DUTY = seedOpenProfile(PURCHASE_CASES.shortOfDuty.overrides, 'Client B');
const NO_INCOME = seedOpenProfile({
  buyers: [{ monthlyIncome: 0 }],
  property: { type: 'HDB', price: 600_000 },
});

const LARGEST_BUYER = {
  age: 56,
  monthlyIncome: 500_000,
  monthlyVariableIncome: 500_000,
  monthlyDebt: 100_000,
  monthlyHousingDebt: 100_000,
  propertiesOwned: 2,
  housingLoansOutstanding: 1,
  cpfRetirementBalance: 5_000_000,
};

const LARGEST_AMOUNTS = seedOpenProfile(
  {
    buyers: [
      { ...LARGEST_BUYER, residency: 'SPR' },
      LARGEST_BUYER,
      LARGEST_BUYER,
      { residency: 'FOREIGNER' },
    ],
    property: { price: 20_000_000, valuation: 19_000_000 },
    funds: {
      cash: 1_000_000,
      cpfOA: 5_000_000,
      saleProceeds: 20_000_000,
      otherFunds: 20_000,
      cpfTopUp: 5_000_000,
    },
    costs: { legalFees: 50_000, agentFeePct: 2.75, otherCosts: 2_000_000 },
  },
  'Upgrade to a new launch after selling the flat, second offer',
);

function createGroupState(name: string, groupTitle: string, overrides: PlanInputOverrides): ScreenState {
  return { name, seed: seedOpenProfile(overrides), steps: (page) => switchToGroup(page, groupTitle) };
}

function createExplanationState(name: string, figureName: RegExp, seed = HDB_RESALE): ScreenState {
  return { name: `planner-explain-${name}`, seed, steps: (page) => tapButton(page, figureName) };
}

async function showField(page: Page, groupTitle: string, label: string) {
  await switchToGroup(page, groupTitle);
  await scrollIntoView(getValuePill(page, label), 'start');
}

export const PLANNER_STATES: ScreenState[] = [
  { name: 'planner-first-launch' },
  { name: 'planner-collapsed', seed: HDB_RESALE, steps: (page) => tapButton(page, 'Buyers') },
  { name: 'planner-affordable', seed: HDB_RESALE, steps: (page) => switchToGroup(page, 'Property') },
  {
    name: 'planner-not-affordable',
    isTransient: true,
    seed: SHORT_OF_DUTY,
    steps: (page) => showField(page, 'Funds', 'Cash on hand'),
  },
  createGroupState('planner-not-eligible', 'Property', {
    buyers: [{ residency: 'FOREIGNER' }],
    property: { type: 'HDB', price: 600_000 },
  }),
  { name: 'planner-no-income', seed: NO_INCOME },
  createGroupState('planner-no-loan', 'Loan', {
    loan: { isAmountManual: true, amount: 0 },
    funds: { cash: 900_000 },
  }),
  {
    name: 'planner-tenure-cut',
    isTransient: true,
    seed: seedOpenProfile({ buyers: [{ age: 60 }] }),
    steps: (page) => showField(page, 'Loan', 'Tenure'),
  },
  {
    name: 'planner-loan-capped',
    isTransient: true,
    steps: async (page) => {
      await switchToGroup(page, 'Loan');
      await dragSlider(page, 'Loan amount', 1);
    },
  },
  { name: 'planner-unsaved', seed: HDB_RESALE, steps: (page) => enterValue(page, 'Age', '40') },
  { name: 'planner-edited-rules', seed: { ruleSet: { ...BUILT_IN_RULE_SET, tdsrCap: 0.6 } } },
  {
    name: 'planner-remove-buyer',
    seed: HDB_RESALE,
    steps: (page) => tapButton(page, 'Remove buyer 1'),
  },
  {
    name: 'planner-keypad-money',
    seed: SHORT_OF_DUTY,
    isTransient: true,
    steps: async (page) => {
      await switchToGroup(page, 'Funds');
      await typeValue(page, 'Cash on hand', '');
    },
  },
  {
    name: 'planner-keypad-rate',
    isTransient: true,
    steps: async (page) => {
      await switchToGroup(page, 'Loan');
      await typeValue(page, 'Interest rate', '1.6');
    },
  },
  { name: 'planner-expanded-largest-amounts', seed: LARGEST_AMOUNTS, steps: expandAllGroups },
  { name: 'planner-expanded-hdb-resale', seed: HDB_RESALE, steps: expandAllGroups },
  {
    name: 'planner-expanded-new-flat',
    seed: seedOpenProfile({
      buyers: [{ monthlyIncome: 7_000 }],
      property: { type: 'HDB', saleType: 'NEW', price: 400_000 },
    }),
    steps: expandAllGroups,
  },
  createExplanationState('max-loan', /^Max loan/),
  createExplanationState('max-loan-no-income', /^Max loan/, NO_INCOME),
  createExplanationState('max-loan-largest', /^Max loan/, LARGEST_AMOUNTS),
  createExplanationState('instalment', /^Monthly instalment/),
  createExplanationState('tdsr', /^TDSR/),
  createExplanationState('msr', /^MSR/),
  createExplanationState('msr-not-applicable', /^MSR/, SHORT_OF_DUTY),
  createExplanationState('bsd', /^BSD/, LARGEST_AMOUNTS),
  createExplanationState('absd', /^ABSD/, LARGEST_AMOUNTS),
  createExplanationState('min-cash', /^Min\. cash/, SHORT_OF_DUTY),
  createExplanationState('cash-now', /^Cash now/, SHORT_OF_DUTY),
];

import type { Page } from 'playwright-core';
import type { Funds, SaleWorksheet } from '../../src/domain';
import { buildPlanInput } from '../../test/buildPlanInput';
import { buildProfile } from '../../test/buildProfile';
import { buildSaleWorksheet } from '../../test/buildSaleWorksheet';
import { tapButton, tapRadio } from '../harness/controls';
import type { ScreenState } from '../harness/screenState';
import { scrollIntoView } from '../harness/touch';

const LINK_NAME = /^Sale worksheet, /;
const APPLIED_FUNDS = { saleProceeds: 231_740, cpfRefundFromSale: 250_000 };

function seedWorksheet(overrides: Partial<SaleWorksheet> = {}, funds: Partial<Funds> = {}) {
  const input = buildPlanInput({ funds });
  const saleWorksheet = buildSaleWorksheet(overrides);
  const profile = buildProfile({ ...input, saleWorksheet });
  return { profiles: [profile], draft: { profileId: profile.id, input, saleWorksheet } };
}

async function showLink(page: Page) {
  await tapButton(page, 'Buyers');
  await tapButton(page, 'Funds');
  await scrollIntoView(page.getByRole('button', { name: LINK_NAME }), 'center');
}

async function openWorksheet(page: Page) {
  await showLink(page);
  await tapButton(page, LINK_NAME);
}

/** Opens the worksheet, then taps the button `buttonName` and each of `radioNames`. */
function createSteps(buttonName: string | RegExp, ...radioNames: string[]) {
  return async (page: Page) => {
    await openWorksheet(page);
    await tapButton(page, buttonName);
    for (const radioName of radioNames) await tapRadio(page, radioName);
  };
}

export const SALE_WORKSHEET_STATES: ScreenState[] = [
  { name: 'sale-link-blank', steps: showLink },
  { name: 'sale-link-mismatched', seed: seedWorksheet({}, { saleProceeds: 200_000 }), steps: showLink },
  { name: 'sale-worksheet-blank', steps: openWorksheet },
  { name: 'sale-worksheet-ready', seed: seedWorksheet({ purchaseDate: '2025-07-04' }), steps: openWorksheet },
  {
    name: 'sale-worksheet-applied',
    seed: seedWorksheet({}, APPLIED_FUNDS),
    steps: async (page) => {
      await openWorksheet(page);
      await scrollIntoView(page.getByText('Seller’s stamp duty', { exact: true }), 'center');
    },
  },
  { name: 'sale-worksheet-deficit', seed: seedWorksheet({ outstandingLoan: 600_000 }), steps: openWorksheet },
  {
    name: 'sale-worksheet-deficit-above-cash',
    seed: seedWorksheet({ outstandingLoan: 20_000_000, cpfUsedWithInterest: 5_000_000 }),
    steps: openWorksheet,
  },
  {
    name: 'sale-worksheet-keypad',
    seed: seedWorksheet(),
    isTransient: true,
    steps: createSteps(/^Legal fees, /),
  },
  {
    name: 'sale-worksheet-clear',
    seed: seedWorksheet({}, APPLIED_FUNDS),
    steps: createSteps('Clear worksheet'),
  },
  { name: 'sale-date-year', seed: seedWorksheet(), steps: createSteps(/^Purchase date, /) },
  { name: 'sale-date-month', seed: seedWorksheet(), steps: createSteps(/^Purchase date, /, '2015') },
  { name: 'sale-date-day', seed: seedWorksheet(), steps: createSteps(/^Sale date, /, '2027', 'Jan') },
];

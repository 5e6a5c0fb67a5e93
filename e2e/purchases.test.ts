// Each test enters one whole purchase by touch, from a blank profile to its PDF.
import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { tapButton, tapRadio } from './harness/controls';
import { enterValue } from './harness/keypad';
import { printSharedReport } from './harness/printSharedReport';
import { fillField } from './harness/profiles';
import { testApp } from './harness/testApp';
import { tapElement } from './harness/touch';

async function enterValues(page: Page, valuesByLabel: Record<string, number>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await enterValue(page, label, String(value));
}

async function addSpouse(page: Page, valuesByLabel: Record<string, number>) {
  await tapButton(page, 'Add a buyer');
  await tapElement(page.getByRole('switch', { name: 'Married couple' }));
  await enterValues(page, valuesByLabel);
}

/** Saves the profile, and returns those of `expectedTexts` that page one of its PDF lacks. */
async function listMissingReportTexts(page: Page, profileName: string, expectedTexts: string[]) {
  await tapButton(page, /^Save(,|$)/);
  await fillField(page, 'Profile name', profileName);
  await tapElement(page.getByRole('dialog').getByRole('button', { name: 'Save' }));
  const { pageTexts } = await printSharedReport(page, profileName);
  return [profileName, ...expectedTexts].filter((text) => !pageTexts[0]?.includes(text));
}

testApp('a first HDB resale goes from a blank profile to a PDF', {}, async (page) => {
  await enterValues(page, { Age: 30, 'Monthly income': 4_000 });
  await addSpouse(page, { Age: 28, 'Monthly income': 3_000 });
  await tapButton(page, 'Property');
  await tapRadio(page, 'HDB');
  await enterValues(page, { Price: 600_000, Valuation: 580_000 });
  await tapButton(page, 'Loan');
  await tapRadio(page, 'HDB loan');
  await tapButton(page, 'Funds');
  await enterValues(page, { 'Cash on hand': 45_000, 'CPF OA balance': 70_000, 'Housing grants': 80_000 });

  const missingTexts = await listMissingReportTexts(page, 'First flat', [
    'Affordable',
    'S$622,000',
    'S$435,000',
    'S$1,973',
    'S$17,600',
  ]);

  assert.deepEqual(missingTexts, []);
});

testApp('an upgrade to a new launch goes from a blank profile to a PDF', {}, async (page) => {
  await enterValues(page, { Age: 40, 'Monthly income': 9_000 });
  await addSpouse(page, { Age: 38, 'Monthly income': 7_000 });
  await tapButton(page, 'Property');
  await tapRadio(page, 'New');
  await enterValues(page, { Price: 1_800_000 });
  await tapButton(page, 'Funds');
  await enterValues(page, { 'Cash on hand': 120_000, 'CPF OA balance': 110_000 });
  await tapButton(page, /^Sale worksheet/);
  await tapButton(page, /^Purchase date, /);
  for (const name of ['2015', 'Mar', '1 Mar 2015']) await tapRadio(page, name);
  await enterValues(page, {
    'Sale price': 700_000,
    'Outstanding loan': 200_000,
    'CPF used with interest': 250_000,
    'Agent fee': 2,
    'Legal fees': 3_000,
  });
  await tapButton(page, 'Use in Planner');
  await tapButton(page, /^Not affordable, /);
  await tapButton(page, /Get sale money by day 56/);
  await tapButton(page, 'Close');

  const missingTexts = await listMissingReportTexts(page, 'Upgrade', [
    'Affordable',
    'S$2,312,000',
    'S$1,350,000',
    'S$6,125',
    'S$59,600',
  ]);

  assert.deepEqual(missingTexts, []);
});

testApp('a second property goes from a blank profile to a PDF', {}, async (page) => {
  await enterValues(page, {
    Age: 45,
    'Monthly income': 15_000,
    'Properties owned': 1,
    'Housing loans': 1,
    'Housing instalments': 3_000,
    'CPF retirement balance': 80_000,
  });
  await tapButton(page, 'More for Buyers');
  await enterValues(page, { 'Bonus and rent': 3_000 });
  await tapButton(page, 'Property');
  await enterValues(page, { Price: 1_500_000, Valuation: 1_550_000 });
  await tapButton(page, 'Loan');
  await enterValues(page, { Tenure: 20 });
  await tapButton(page, 'Funds');
  await enterValues(page, { 'Cash on hand': 1_100_000 });

  const missingTexts = await listMissingReportTexts(page, 'Second property', [
    'Affordable',
    'S$1,537,000',
    'S$675,000',
    'S$310,000',
    'S$507,100',
  ]);

  assert.deepEqual(missingTexts, []);
});

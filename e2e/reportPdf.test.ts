import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import type { Page } from 'playwright-core';
import { BUILT_IN_RULE_SET } from '../src/domain';
import { SECTION_TITLES } from '../src/features/report/model/report';
import { LARGEST_PURCHASE } from '../test/cases/largestPurchase';
import { PURCHASE_CASES } from '../test/cases/purchaseCases';
import { SAMPLE_PREPARED_BY } from '../test/samplePreparedBy';
import { printSharedReport } from './harness/printSharedReport';
import { seedOpenProfile } from './harness/seedOpenProfile';
import { testApp } from './harness/testApp';

const MARKUP_NAME = '<img src=x> & "陈/..\\伟"';
/** A page with only its page number has fewer. */
const MIN_PAGE_WORD_COUNT = 30;

const SEEDS = {
  default: {},
  shortfall: {
    ...seedOpenProfile(PURCHASE_CASES.shortOfDuty.overrides, 'Client B'),
    preparedBy: SAMPLE_PREPARED_BY,
  },
  largest: {
    ...seedOpenProfile(LARGEST_PURCHASE, 'Upgrade to a new launch after selling the flat, second offer'),
    preparedBy: SAMPLE_PREPARED_BY,
    ruleSet: { ...BUILT_IN_RULE_SET, tdsrCap: 0.6 },
  },
};

/** The amounts and percentages in the Planner's summary. */
async function readPlannerFigures(page: Page): Promise<string[]> {
  const figureButtons = page.getByRole('button', {
    name: /^(Affordable|Not affordable|Max loan|Monthly instalment|TDSR|MSR|BSD|ABSD|Min\. cash|Cash now)\b/,
  });
  const figureTexts = await figureButtons.allInnerTexts();
  assert.equal(figureTexts.length, 9);
  return figureTexts.join(' ').match(/(S\$)?\d([\d,.]*\d)?%?/g) ?? [];
}

function assertIncludes(text: string, expectedTexts: string[]) {
  assert.deepEqual(
    expectedTexts.filter((expectedText) => !text.includes(expectedText)),
    [],
  );
}

for (const [name, seed] of Object.entries(SEEDS)) {
  testApp(`page one of the ${name} PDF has every figure of the Planner's summary`, { seed }, async (page) => {
    const expectedFigures = await readPlannerFigures(page);

    const { pageTexts } = await printSharedReport(page, name);

    assertIncludes(pageTexts[0]!, [...expectedFigures, 'Rules from 1 Jan 2027', 'before you pay a deposit.']);
  });

  testApp(`the ${name} PDF is A4, with no blank page and nothing past its margin`, { seed }, async (page) => {
    const { documentPage, pdfPath, pageTexts } = await printSharedReport(page, name);

    const overflowingTexts = await documentPage
      .locator('body, body *')
      .evaluateAll((elements) =>
        elements
          .filter((element) => element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1)
          .map(({ textContent }) => textContent),
      );

    assert.match(execFileSync('pdfinfo', [pdfPath], { encoding: 'utf8' }), /Page size:.*\(A4\)/);
    assert.deepEqual(
      pageTexts.filter((pageText) => pageText.split(' ').length < MIN_PAGE_WORD_COUNT),
      [],
    );
    assert.deepEqual(overflowingTexts, []);
  });
}

testApp('the PDF holds the inputs, the workings, the schedule and the repayments', {}, async (page) => {
  const { pageTexts } = await printSharedReport(page, 'default');

  assertIncludes(pageTexts.join(' '), [
    SECTION_TITLES.inputs,
    'Monthly income S$10,000',
    'Cash on hand S$150,000',
    '3% of the next S$640,000 S$19,200',
    'Option fee Day 0 · 5% of price 50,000 50,000',
    'Completion Day 98 903,500 53,500 100,000 750,000',
    'Balance 21,900 0',
    SECTION_TITLES.repayment,
  ]);
});

testApp(
  'a name that looks like markup is printed as text',
  { seed: seedOpenProfile({}, MARKUP_NAME) },
  async (page) => {
    const { pageTexts, requestedUrls, fileName } = await printSharedReport(page, 'markup-name');

    assertIncludes(pageTexts[0]!, [MARKUP_NAME]);
    assert.deepEqual(requestedUrls, []);
    assert.match(fileName, /^img-src-x-陈-伟-[\d-]+\.html$/);
  },
);

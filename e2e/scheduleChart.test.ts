import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { openTab } from './harness/controls';
import { testApp } from './harness/testApp';
import { dragFinger, getBox, swipeElement } from './harness/touch';
import { waitUntilSettled } from './harness/waitUntilSettled';

const YEAR_COUNT = 25;

async function openChart(page: Page) {
  await openTab(page, 'Schedule');
  await openTab(page, 'Instalments');
  const chart = page.getByRole('slider', { name: 'Principal and interest by year' });
  const box = await getBox(chart);

  function getBarCenter(yearNumber: number) {
    return { x: box.x + (box.width * (yearNumber - 0.5)) / YEAR_COUNT, y: box.y + box.height / 2 };
  }
  return { chart, box, getBarCenter };
}

testApp('a tap on a bar of the repayment chart selects its year', {}, async (page) => {
  const { chart, getBarCenter } = await openChart(page);
  const { x, y } = getBarCenter(5);

  await page.touchscreen.tap(x, y);
  await waitUntilSettled(page);

  assert.equal(await chart.getAttribute('aria-valuenow'), '5');
});

testApp('a sideways drag on the repayment chart selects the year under the finger', {}, async (page) => {
  const { chart, getBarCenter } = await openChart(page);

  await dragFinger(page, getBarCenter(3), getBarCenter(20));

  assert.equal(await chart.getAttribute('aria-valuenow'), '20');
});

testApp('a vertical drag on the repayment chart scrolls and keeps the year', {}, async (page) => {
  const { chart, box } = await openChart(page);

  await swipeElement(chart, { y: -150 });

  assert.ok((await getBox(chart)).y < box.y - 100);
  assert.equal(await chart.getAttribute('aria-valuenow'), '1');
});

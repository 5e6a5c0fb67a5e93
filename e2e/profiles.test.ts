import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { MAX_PROFILE_COUNT } from '../src/storage/savedState';
import { buildProfiles } from '../test/buildProfile';
import { openTab, tapButton } from './harness/controls';
import { fillField, getProfileRow, swipeProfileRow } from './harness/profiles';
import { restartApp } from './harness/runApp';
import { testApp } from './harness/testApp';
import { getBox, getCenter, longPressElement, swipeElement, tapElement } from './harness/touch';

const THREE_PROFILES = { seed: { profiles: buildProfiles(3) } };

function countRevealedRows(page: Page): Promise<number> {
  return page.getByRole('button', { name: 'Delete', exact: true }).count();
}

function countMountedRows(page: Page): Promise<number> {
  return page.getByRole('button', { name: /^Client \d+, / }).count();
}

function isProfilesTabSelected(page: Page): Promise<boolean> {
  return page.getByRole('tab', { name: 'Profiles', selected: true }).isVisible();
}

testApp('a swipe reveals the actions and does not open the profile', THREE_PROFILES, async (page) => {
  await openTab(page, 'Profiles');

  await swipeProfileRow(page, 'Client 2');

  assert.equal(await countRevealedRows(page), 1);
  assert.ok(await isProfilesTabSelected(page));
});

testApp('a profile deleted after a swipe stays deleted after a restart', THREE_PROFILES, async (page) => {
  await openTab(page, 'Profiles');
  await swipeProfileRow(page, 'Client 2');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete');

  await restartApp(page);
  await openTab(page, 'Profiles');

  assert.equal(await countMountedRows(page), 2);
  assert.equal(await getProfileRow(page, 'Client 2').count(), 0);
});

testApp('a swipe on a second row closes the first', THREE_PROFILES, async (page) => {
  await openTab(page, 'Profiles');
  const { x: expectedX } = await getBox(getProfileRow(page, 'Client 1'));
  await swipeProfileRow(page, 'Client 1');

  await swipeProfileRow(page, 'Client 3');

  assert.equal(Math.round((await getBox(getProfileRow(page, 'Client 1'))).x), expectedX);
  assert.equal(await countRevealedRows(page), 1);
});

testApp('a tap on a swiped row closes it and does not open the profile', THREE_PROFILES, async (page) => {
  await openTab(page, 'Profiles');
  await swipeProfileRow(page, 'Client 1');
  const { y, height } = await getBox(getProfileRow(page, 'Client 1'));

  await page.touchscreen.tap(60, y + height / 2);

  await page.getByRole('button', { name: 'Delete', exact: true }).waitFor({ state: 'detached' });
  assert.ok(await isProfilesTabSelected(page));
});

testApp(
  'the first tap opens a profile after a search has hidden the swiped row',
  THREE_PROFILES,
  async (page) => {
    await openTab(page, 'Profiles');
    await swipeProfileRow(page, 'Client 1');
    await fillField(page, 'Search by name', '2');

    await tapElement(getProfileRow(page, 'Client 2'));

    await page.getByRole('heading', { name: 'Client 2' }).waitFor();
  },
);

testApp('a long press offers the actions', THREE_PROFILES, async (page) => {
  await openTab(page, 'Profiles');
  await longPressElement(getProfileRow(page, 'Client 2'));

  await tapButton(page, 'Duplicate');

  await getProfileRow(page, 'Client 2 copy').waitFor();
});

testApp(
  'a vertical drag scrolls the list and reveals no action',
  { seed: { profiles: buildProfiles(30) } },
  async (page) => {
    await openTab(page, 'Profiles');
    const { y: initialY } = await getBox(getProfileRow(page, 'Client 6'));

    await swipeElement(getProfileRow(page, 'Client 6'), { y: -200 });

    assert.ok((await getBox(getProfileRow(page, 'Client 6'))).y < initialY - 100);
    assert.equal(await countRevealedRows(page), 0);
  },
);

testApp(
  'at the profile limit, few rows are mounted and a search opens the last profile',
  { seed: { profiles: buildProfiles(MAX_PROFILE_COUNT) } },
  async (page) => {
    await openTab(page, 'Profiles');
    assert.ok((await countMountedRows(page)) < 60);

    await fillField(page, 'Search by name', '2000');
    await tapElement(getProfileRow(page, 'Client 2000'));

    await page.getByRole('heading', { name: 'Client 2000' }).waitFor();
  },
);

testApp('the second tap of a double tap on Save does not dismiss the name dialog', {}, async (page) => {
  const point = await getCenter(page.getByRole('button', { name: 'Save', exact: true }));
  // A stopped clock keeps the two taps within the double-tap interval on a slow machine.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 10_000);

  await page.touchscreen.tap(point.x, point.y);
  await page.getByRole('dialog').waitFor({ state: 'attached' });
  await page.touchscreen.tap(point.x, point.y);
  await page.clock.runFor(1_000);

  assert.ok(await page.getByRole('dialog', { name: 'Save profile' }).isVisible());
});

testApp('the second tap of a double tap on Close does not reach the tab bar', {}, async (page) => {
  await tapButton(page, /^BSD/);
  const closeButton = page.getByRole('button', { name: 'Close', exact: true });
  const { x, y, width, height } = await getBox(closeButton);
  const point = { x: x + width - 10, y: y + height - 10 };
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 10_000);

  await page.touchscreen.tap(point.x, point.y);
  await closeButton.waitFor({ state: 'detached' });
  await page.touchscreen.tap(point.x, point.y);
  await page.clock.runFor(1_000);

  assert.ok(await page.getByRole('heading', { name: 'New profile' }).isVisible());
});

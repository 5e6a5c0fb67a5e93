import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { dragSlider, getSlider, getThumb, tapButton } from './harness/controls';
import { DISPLAYS } from './harness/displays';
import { enterValue, getKeypad, getValuePill, typeValue } from './harness/keypad';
import { getSummaryCard, switchToGroup } from './harness/planner';
import { restartApp } from './harness/runApp';
import { seedOpenProfile } from './harness/seedOpenProfile';
import { testApp } from './harness/testApp';
import { dragFinger, getBox, getCenter, swipeElement } from './harness/touch';

function getValueText(page, label) {
  return getValuePill(page, label).innerText();
}

describe('a slider drag', () => {
  testApp('updates the summary before the finger lifts', {}, async (page) => {
    await switchToGroup(page, 'Property');
    const summaries: string[] = [];

    await dragSlider(page, 'Price', 0, {
      onMove: async () => void summaries.push(await getSummaryCard(page).innerText()),
    });

    assert.match(summaries.at(-1), /Using 75,000 · LTV 75%/);
  });

  for (const display of DISPLAYS) {
    testApp(
      `keeps the summary's height from the lowest price to the highest at ${display.name}`,
      { display, seed: seedOpenProfile({ property: { price: 100_000 } }) },
      async (page) => {
        await switchToGroup(page, 'Property');
        const { height: expectedHeight } = await getBox(getSummaryCard(page));
        const heights = new Set();

        await dragSlider(page, 'Price', 1, {
          onMove: async () => void heights.add((await getBox(getSummaryCard(page))).height),
        });

        assert.equal(await getValueText(page, 'Price'), 'S$20,000,000');
        assert.deepEqual([...heights], [expectedHeight]);
      },
    );
  }

  for (const label of ['Age', 'Properties owned', 'Housing loans']) {
    testApp(`keeps ${label} under the finger when it would show other rows`, {}, async (page) => {
      const positions = new Set();

      await dragSlider(page, label, 1, {
        onMove: async () => void positions.add((await getBox(getSlider(page, label))).y),
      });

      assert.equal(positions.size, 1);
    });
  }

  testApp('survives a restart without being saved', {}, async (page) => {
    await dragSlider(page, 'Age', 1);

    await restartApp(page);

    assert.equal(await getValueText(page, 'Age'), '75');
  });
});

describe('a drag past the maximum loan', () => {
  const options = { seed: seedOpenProfile({ loan: { isAmountManual: true, amount: 500_000 } }) };

  testApp('shows no toast until the finger lifts, then one', options, async (page) => {
    await switchToGroup(page, 'Loan');
    const toast = page.getByText('Loan capped at S$750,000');
    const toastCounts = new Set();

    await dragSlider(page, 'Loan amount', 1, {
      onMove: async () => void toastCounts.add(await toast.count()),
    });

    assert.deepEqual([...toastCounts], [0]);
    assert.equal(await toast.count(), 1);
  });

  testApp('returns the thumb to the maximum', {}, async (page) => {
    await switchToGroup(page, 'Loan');
    const thumb = getThumb(getSlider(page, 'Loan amount'));
    const expectedPosition = await getCenter(thumb);

    await dragSlider(page, 'Loan amount', 1);

    assert.equal((await getCenter(thumb)).x, expectedPosition.x);
  });
});

describe('the keypad', () => {
  testApp('closes and clamps the entry on a scroll', {}, async (page) => {
    await typeValue(page, 'Age', '5');

    await swipeElement(page.getByText('Age', { exact: true }).first(), { y: -80 });

    assert.equal(await getKeypad(page).count(), 0);
    assert.equal(await getValueText(page, 'Age'), '21');
  });

  for (const display of DISPLAYS) {
    testApp(`leaves the edited value in view at ${display.name}`, { display }, async (page) => {
      await typeValue(page, 'Housing loans', '');

      const summary = await getBox(getSummaryCard(page));
      const pill = await getBox(getValuePill(page, 'Housing loans'));
      const keypad = await getBox(getKeypad(page));
      assert.ok(pill.y >= summary.y + summary.height, `pill.y ${pill.y} is under the summary`);
      assert.ok(pill.y + pill.height <= keypad.y, `pill.y ${pill.y} is under the keypad`);
    });
  }

  testApp('keeps a typed rate of 1.68 after the thumb is touched', {}, async (page) => {
    await switchToGroup(page, 'Loan');
    await enterValue(page, 'Interest rate', '1.68');
    const thumbCenter = await getCenter(getThumb(getSlider(page, 'Interest rate')));

    await dragFinger(page, thumbCenter, thumbCenter);

    assert.equal(await getValueText(page, 'Interest rate'), '1.68%');
  });
});

testApp('a group that opens below the screen scrolls into view', {}, async (page) => {
  await tapButton(page, 'Funds');

  const summary = await getBox(getSummaryCard(page));
  const header = await getBox(page.getByRole('button', { name: 'Funds', exact: true }));

  assert.equal(Math.round(header.y - (summary.y + summary.height)), 12);
});

testApp('a row that is off screen during a drag is current after the release', {}, async (page) => {
  await tapButton(page, 'Loan');

  await dragSlider(page, 'Housing loans', 1 / 3);

  assert.equal(await getValueText(page, 'Loan amount'), 'S$450,000');
});

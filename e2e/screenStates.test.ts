import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { DISPLAYS } from './harness/displays';
import { findAccessibilityProblems, findLayoutProblems } from './harness/findProblems';
import { PAGE_CONCURRENCY, startPreview, type Preview } from './harness/preview';
import { visitState, type Variant } from './harness/screenState';
import { selectStates } from './states';

// A theme changes colours and a display changes layout, so alternating the themes covers both.
const VARIANTS = DISPLAYS.map((display, index): Variant => ({
  display,
  theme: index % 2 ? 'dark' : 'light',
}));
// axe is slow, and measures contrast only inside the viewport: it runs on the two largest displays.
const ACCESSIBILITY_VARIANTS = VARIANTS.slice(-2);

describe('layout and accessibility', { concurrency: PAGE_CONCURRENCY }, () => {
  let preview: Preview;
  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.close());

  for (const state of selectStates(JSON.parse(process.env.STATE_FILTERS ?? '[]'))) {
    it(state.name, async () => {
      const problems: string[] = [];

      await visitState(preview, state, VARIANTS, async (page, variant) => {
        const variantProblems = [
          ...(await findLayoutProblems(page, state, variant.display)),
          ...(ACCESSIBILITY_VARIANTS.includes(variant) ? await findAccessibilityProblems(page) : []),
        ];
        problems.push(
          ...variantProblems.map((problem) => `${variant.display.name} ${variant.theme}: ${problem}`),
        );
      });

      assert.ok(problems.length === 0, problems.join('\n'));
    });
  }
});

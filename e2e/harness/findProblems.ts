import axe from 'axe-core';
import type { Page } from 'playwright-core';
import type { Display } from './displays';
import type { ScreenState } from './screenState';

const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
  rules: {
    // Concerns the Tab key of a desktop browser. A phone's screen reader scrolls any scroll view.
    'scrollable-region-focusable': { enabled: false },
    // Expects all of a button's text in its name. A phone also reads accessibilityHint, which the DOM lacks.
    'label-content-name-mismatch': { enabled: false },
  },
};

function isTruncatable(text: string, { truncatableText, seed }: ScreenState): boolean {
  const profileNames = seed?.profiles?.map(({ name }) => name) ?? [];
  return truncatableText?.test(text) || profileNames.some((name) => text.includes(name));
}

export async function findLayoutProblems(
  page: Page,
  state: ScreenState,
  display: Display,
): Promise<string[]> {
  const problems = await page.evaluate((insets) => window.harness.findLayoutProblems(insets), display.insets);
  const descriptions = problems
    .filter(({ kind, text }) => !(['clipped', 'broken word'].includes(kind) && isTruncatable(text, state)))
    .map(({ kind, text }) => `${kind}: "${text}"`);
  return [...new Set(descriptions)];
}

export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (options) => (window as unknown as { axe: typeof axe }).axe.run(options),
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, '');
      return `axe ${id}: ${element} ${failureSummary?.replace(/\s+/g, ' ')}`;
    }),
  );
}

import type { Page } from 'playwright-core';

/** Resolves once fonts have loaded and rendering, scrolling and finite animations have stopped. */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(() => window.harness.waitUntilSettled());
}

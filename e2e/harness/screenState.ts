import type { Page } from 'playwright-core';
import { applyDisplay, type Display, type Theme } from './displays';
import type { Preview } from './preview';
import { runApp, type AppOptions } from './runApp';

export interface ScreenState extends Omit<AppOptions, keyof Variant> {
  /** In kebab case, starting with the feature: it is also the start of the screenshots' file names. */
  name: string;
  /** Leads from the newly opened app to the state. */
  steps?: (page: Page) => Promise<unknown>;
  /** Text that may end in an ellipsis or break inside a word. Seeded profile names always may. */
  truncatableText?: RegExp;
  /** The state does not outlast a resize or a few seconds (a toast), so each variant opens the app again. */
  isTransient?: boolean;
}

export interface Variant {
  display: Display;
  theme: Theme;
  deviceScaleFactor?: number;
}

/** Holds a toast on screen, which a slow machine would otherwise inspect as it fades. Timeout ids are sequential. */
function clearPendingTimeouts(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (let timeoutId = window.setTimeout(() => {}); timeoutId > 0; timeoutId -= 1) clearTimeout(timeoutId);
  });
}

/** Reaches `state` in the first of `variants`, then calls `inspect` in each of them. */
export async function visitState(
  preview: Preview,
  state: ScreenState,
  variants: Variant[],
  inspect: (page: Page, variant: Variant) => Promise<unknown>,
): Promise<void> {
  const variantGroups = state.isTransient ? variants.map((variant) => [variant]) : [variants];
  for (const variantGroup of variantGroups) {
    await runApp(preview, { ...state, ...variantGroup[0] }, async (page) => {
      await state.steps?.(page);
      if (state.isTransient) await clearPendingTimeouts(page);
      for (const variant of variantGroup) {
        await page.emulateMedia({ colorScheme: variant.theme });
        // Chromium drops the media query's change event if a render reads the query before the next frame.
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await applyDisplay(page, variant.display);
        await inspect(page, variant);
      }
    });
  }
}

import type { Locator, Page } from 'playwright-core';
import { tapElement } from './touch';

export function getKeypad(page: Page): Locator {
  return page.getByRole('group', { name: 'Keypad for' });
}

/** The pill that shows the value of the field called `label`. Its accessible name is "label, value". */
export function getValuePill(page: Page, label: string): Locator {
  return page.getByRole('button').and(page.locator(`[aria-label^=${JSON.stringify(`${label}, `)}]`));
}

/** Opens the keypad for `label`, presses the keys of `entry` (such as "1.68") and leaves the keypad open. */
export async function typeValue(page: Page, label: string, entry: string): Promise<void> {
  await tapElement(getValuePill(page, label));
  for (const key of entry) {
    await tapElement(
      getKeypad(page).getByRole('button', { name: key === '.' ? 'Decimal point' : key, exact: true }),
    );
  }
}

/** Types `entry` into the field called `label` and taps Done. */
export async function enterValue(page: Page, label: string, entry: string): Promise<void> {
  await typeValue(page, label, entry);
  await tapElement(getKeypad(page).getByRole('button', { name: 'Done' }));
}

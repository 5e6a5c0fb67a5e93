import type { Locator, Page } from 'playwright-core';
import { tapButton } from './controls';
import { swipeElement } from './touch';
import { waitUntilSettled } from './waitUntilSettled';

/** A row is named "`name`, details". */
export function getProfileRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: `${name}, ` });
}

export function swipeProfileRow(page: Page, name: string): Promise<void> {
  return swipeElement(getProfileRow(page, name), { x: -150 });
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(text);
  await waitUntilSettled(page);
}

/** From Settings, picks a file that holds `text`. */
export async function pickBackupFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Restore from a backup/);
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  await page.getByRole('dialog').waitFor();
  await waitUntilSettled(page);
}

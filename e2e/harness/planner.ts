import type { Locator, Page } from 'playwright-core';
import { tapButton } from './controls';
import { scrollIntoView, tapElement } from './touch';

export function getStatusButton(page: Page): Locator {
  return page.getByRole('button', { name: /^(Affordable|Not affordable|Not eligible), / });
}

export function getSummaryCard(page: Page): Locator {
  return getStatusButton(page).locator('..');
}

/** Collapses Buyers, which is open at launch, and opens the group called `title`. */
export async function switchToGroup(page: Page, title: string): Promise<void> {
  await tapButton(page, 'Buyers');
  await tapButton(page, title);
}

/** Opens every group and every "More". */
export async function expandAllGroups(page: Page): Promise<void> {
  const collapsedButtons = page.getByRole('button', {
    expanded: false,
    name: /^(Property$|Loan$|Funds$|Costs$|More for )/,
  });
  while ((await collapsedButtons.count()) > 0) await tapElement(collapsedButtons.first());
  await scrollIntoView(page.getByRole('button', { name: 'Buyers', exact: true }), 'start');
}

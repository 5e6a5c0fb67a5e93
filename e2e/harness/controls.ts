import type { Locator, Page } from 'playwright-core';
import { dragFinger, getBox, getCenter, scrollIntoView, tapElement, type DragOptions } from './touch';

/** A string matches the whole accessible name. */
type Name = string | RegExp;

export function tapButton(page: Page, name: Name): Promise<void> {
  return tapElement(page.getByRole('button', { name, exact: true }));
}

export function tapRadio(page: Page, name: Name): Promise<void> {
  return tapElement(page.getByRole('radio', { name, exact: true }));
}

/** Opens a bottom tab, or a tab inside a screen. */
export function openTab(page: Page, name: Name): Promise<void> {
  return tapElement(page.getByRole('tab', { name }));
}

/** The slider that a screen reader finds by `label`. */
export function getSlider(page: Page, label: Name): Locator {
  return page.getByRole('slider', { name: label, exact: true });
}

/** The library's slider inside the accessible one. Its children are the two track halves around the thumb. */
export function getTrack(slider: Locator): Locator {
  return slider.locator('[role=slider]');
}

export function getThumb(slider: Locator): Locator {
  return getTrack(slider).locator('> :nth-child(2)');
}

/** Drags the thumb to `trackFraction`: 0 is the minimum and 1 the maximum. */
export async function dragSlider(page: Page, label: Name, trackFraction: number, options?: DragOptions) {
  const slider = getSlider(page, label);
  await scrollIntoView(slider, 'nearest');
  const track = await getBox(getTrack(slider));
  const from = await getCenter(getThumb(slider));
  await dragFinger(page, from, { x: track.x + track.width * trackFraction, y: from.y }, options);
}

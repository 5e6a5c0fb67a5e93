import type { Locator, Page } from 'playwright-core';
import { getCdpSession } from './cdpSession';
import { waitUntilSettled } from './waitUntilSettled';

const MOVE_COUNT = 12;

export interface Point {
  x: number;
  y: number;
}

export interface DragOptions {
  /** Runs after each movement, while the finger is still down. */
  onMove?: () => Promise<void>;
}

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Sends a trusted touch event, which the browser hit-tests and may turn into a scroll. */
export async function dispatchTouch(
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  point?: Point,
) {
  const session = await getCdpSession(page);
  await session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
}

export async function dragFinger(page: Page, from: Point, to: Point, { onMove }: DragOptions = {}) {
  await dispatchTouch(page, 'touchStart', from);
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex += 1) {
    const progress = moveIndex / MOVE_COUNT;
    const point = { x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress };
    await dispatchTouch(page, 'touchMove', point);
    // The browser delivers a movement with its next frame, after dispatchTouch has resolved.
    if (onMove) await waitUntilSettled(page).then(onMove);
  }
  // The pause leaves no velocity, so a scroll ends where the finger does.
  await waitUntilSettled(page);
  await dispatchTouch(page, 'touchEnd');
  await waitUntilSettled(page);
}

/** Scrolls without a touch, so an open keypad stays open. */
export async function scrollIntoView(locator: Locator, block: ScrollLogicalPosition = 'center') {
  await locator.evaluate((element, position) => element.scrollIntoView({ block: position }), block);
  await waitUntilSettled(locator.page());
}

/** Drags from the centre of `locator` by `offset` points: a negative x swipes left, a negative y scrolls down. */
export async function swipeElement(locator: Locator, offset: Partial<Point>): Promise<void> {
  const from = await getCenter(locator);
  await dragFinger(locator.page(), from, { x: from.x + (offset.x ?? 0), y: from.y + (offset.y ?? 0) });
}

export async function tapElement(locator: Locator): Promise<void> {
  await locator.tap();
  await waitUntilSettled(locator.page());
}

export async function longPressElement(locator: Locator): Promise<void> {
  const LONG_PRESS_MS = 700;
  const page = locator.page();
  await dispatchTouch(page, 'touchStart', await getCenter(locator));
  await page.waitForTimeout(LONG_PRESS_MS);
  // Unlike a phone, Chromium follows the release with a click on whatever has opened under the finger.
  await page.evaluate(() =>
    document.addEventListener('touchend', (event) => event.preventDefault(), { once: true }),
  );
  await dispatchTouch(page, 'touchEnd');
  await waitUntilSettled(page);
}

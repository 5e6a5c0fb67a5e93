import type { Page } from 'playwright-core';
import { getCdpSession } from './cdpSession';
import { waitUntilSettled } from './waitUntilSettled';

export const THEMES = ['light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

export interface Display {
  name: string;
  width: number;
  height: number;
  /** The heights of the status bar and the home indicator. */
  insets: { top: number; bottom: number };
  fontScale: number;
}

function createDisplay(width: number, height: number, top: number, bottom: number): Display {
  return { name: `${width}x${height}`, width, height, insets: { top, bottom }, fontScale: 1 };
}

const SMALL_DISPLAY = createDisplay(360, 640, 24, 16);
export const DEFAULT_DISPLAY = createDisplay(390, 844, 47, 34);

/** Smallest first, so that what a state scrolls into view stays in view as the viewport grows. */
export const DISPLAYS: Display[] = [
  { ...SMALL_DISPLAY, name: 'large-text', fontScale: 1.3 },
  SMALL_DISPLAY,
  DEFAULT_DISPLAY,
  createDisplay(430, 932, 59, 34),
];

/** `name` is that of a display in DISPLAYS, or any WIDTHxHEIGHT: a tall one shows a whole list at once. */
export function parseDisplay(name: string): Display {
  const knownDisplay = DISPLAYS.find((display) => display.name === name);
  if (knownDisplay) return knownDisplay;
  const size = /^(\d+)x(\d+)$/.exec(name);
  if (!size) throw new Error(`size must be large-text or WIDTHxHEIGHT, received "${name}"`);
  return { ...DEFAULT_DISPLAY, name, width: Number(size[1]), height: Number(size[2]) };
}

export async function applyDisplay(page: Page, display: Display): Promise<void> {
  const session = await getCdpSession(page);
  await page.setViewportSize({ width: display.width, height: display.height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: display.insets });
  // setFontScale reads each maxFontSizeMultiplier once, and some depend on the width.
  await waitUntilSettled(page);
  await page.evaluate((fontScale) => window.harness.setFontScale(fontScale), display.fontScale);
  await waitUntilSettled(page);
}

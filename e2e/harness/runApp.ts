import path from 'node:path';
import { buildSync } from 'esbuild';
import type { BrowserContext, Page } from 'playwright-core';
import type { PreviewControls } from '../../dev/previewControls';
import { buildStoredContent, type StoredData } from '../../test/buildStoredContent';
import { applyDisplay, DEFAULT_DISPLAY, type Display, type Theme } from './displays';
import type { Preview } from './preview';
import { waitUntilSettled } from './waitUntilSettled';

const ACTION_TIMEOUT_MS = 20_000;

const IN_PAGE_SCRIPT = buildSync({
  entryPoints: [path.join(__dirname, 'inPage/index.ts')],
  bundle: true,
  write: false,
}).outputFiles[0]!.text;

export interface AppOptions {
  /** The profiles, draft and settings that the app finds in storage. */
  seed?: StoredData;
  /** How the stand-ins behave from the start, such as `{ faults: { load: 'fail' } }`. */
  controls?: Omit<PreviewControls, 'seed' | 'fontScale'>;
  display?: Display;
  theme?: Theme;
  /** Default 1, which paints fastest. */
  deviceScaleFactor?: number;
  /** Console errors that the scenario provokes on purpose. */
  expectedErrors?: RegExp;
}

/** Returns a list that grows with each console error, uncaught error and request outside `previewUrl`. */
async function recordErrors(context: BrowserContext, previewUrl: string): Promise<string[]> {
  const errors: string[] = [];
  context.on('console', (message) => {
    if (message.type() === 'error')
      errors.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (webError) => errors.push(`Uncaught error: ${webError.error().stack}`));
  await context.route(
    (url) => url.protocol.startsWith('http') && !url.href.startsWith(previewUrl),
    (route) => {
      errors.push(`Request outside the preview server: ${route.request().url()}`);
      return route.abort();
    },
  );
  return errors;
}

async function waitUntilStarted(page: Page): Promise<void> {
  await page.locator('#root').getByText(/\S/).first().waitFor();
  await waitUntilSettled(page);
}

/** Loads the app again with what it has stored, as after the system ends it. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitUntilStarted(page);
}

/** Changes how the stand-ins behave in the running app, until it restarts. */
export async function setPreviewControls(page: Page, controls: AppOptions['controls']): Promise<void> {
  await page.evaluate((changes) => void Object.assign(window.previewControls!, changes), controls);
}

/** Opens the app on an emulated phone with its own storage, and rejects if the app reports an error. */
export async function runApp<Result>(
  preview: Preview,
  {
    seed = {},
    controls,
    display = DEFAULT_DISPLAY,
    theme = 'light',
    deviceScaleFactor = 1,
    expectedErrors,
  }: AppOptions,
  runScenario: (page: Page) => Promise<Result>,
): Promise<Result> {
  const context = await preview.browser.newContext({
    viewport: { width: display.width, height: display.height },
    colorScheme: theme,
    deviceScaleFactor,
    hasTouch: true,
    isMobile: true,
    locale: 'en-SG',
    timezoneId: 'Asia/Singapore',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors = await recordErrors(context, preview.url);
  try {
    await context.addInitScript(IN_PAGE_SCRIPT);
    const previewControls: PreviewControls = { ...controls, seed: buildStoredContent(seed) };
    await context.addInitScript(`window.previewControls = ${JSON.stringify(previewControls)}`);
    const page = await context.newPage();
    await page.goto(preview.url);
    await applyDisplay(page, display);
    await waitUntilStarted(page);
    return await runScenario(page);
  } finally {
    await context.close();
    // An error in the app is the likely cause of any failure of the scenario, so it takes precedence.
    const unexpectedErrors = errors.filter((error) => !expectedErrors?.test(error));
    if (unexpectedErrors.length > 0) throw new Error(unexpectedErrors.join('\n'));
  }
}

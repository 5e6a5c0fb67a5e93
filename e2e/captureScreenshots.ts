import { rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { BUILD_DIRECTORY } from '../scripts/paths';
import { DISPLAYS, parseDisplay, THEMES } from './harness/displays';
import { buildPreview, PAGE_CONCURRENCY, startPreview, type Preview } from './harness/preview';
import { visitState, type ScreenState, type Variant } from './harness/screenState';
import { writeContactSheet } from './harness/writeContactSheet';
import { selectStates } from './states';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');
const SCREENSHOTS_PER_SHEET = 4;

const USAGE = `npm run screenshots -- [FILTER...] [OPTION...]

  FILTER         Capture the states whose name contains it
  --size SIZE    ${DISPLAYS.map(({ name }) => name).join(', ')} or any WIDTHxHEIGHT; repeatable
  --theme THEME  ${THEMES.join(' or ')}
  --sheet        Also draw the screenshots ${SCREENSHOTS_PER_SHEET} to a picture
  --skip-build   Reuse the last web build`;

function getScreenshotPath(state: ScreenState, { display, theme }: Variant): string {
  return path.join(OUTPUT_DIRECTORY, `${state.name}.${display.name}.${theme}.png`);
}

/** Returns the states that were captured. One that fails is reported and does not stop the others. */
async function captureStates(preview: Preview, states: ScreenState[], variants: Variant[]) {
  const pendingStates = [...states];
  const capturedStates = new Set<ScreenState>();

  async function capturePendingStates() {
    for (let state = pendingStates.shift(); state; state = pendingStates.shift()) {
      try {
        await visitState(preview, state, variants, (page, variant) =>
          page.screenshot({ path: getScreenshotPath(state, variant) }),
        );
        capturedStates.add(state);
      } catch (error) {
        console.error(`${state.name} failed:`, error);
        process.exitCode = 1;
      }
    }
  }

  await Promise.all(Array.from({ length: PAGE_CONCURRENCY }, capturePendingStates));
  return states.filter((state) => capturedStates.has(state));
}

async function writeContactSheets(preview: Preview, imagePaths: string[]): Promise<void> {
  rmSync(SHEET_DIRECTORY, { recursive: true, force: true });
  for (let index = 0; index < imagePaths.length; index += SCREENSHOTS_PER_SHEET) {
    const outputPath = path.join(SHEET_DIRECTORY, `${index / SCREENSHOTS_PER_SHEET + 1}.png`);
    await writeContactSheet(
      preview.browser,
      imagePaths.slice(index, index + SCREENSHOTS_PER_SHEET),
      outputPath,
    );
    console.log(outputPath);
  }
}

async function captureScreenshots(): Promise<void> {
  const { values: options, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', multiple: true },
      theme: { type: 'string' },
      sheet: { type: 'boolean' },
      'skip-build': { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (options.help) return console.log(USAGE);
  const states = selectStates(filters);
  if (states.length === 0) throw new Error(`No screen state matches: ${filters.join(', ')}`);
  const themes = THEMES.filter((theme) => theme === (options.theme ?? theme));
  if (themes.length === 0) throw new Error(`theme must be light or dark, received "${options.theme}"`);
  const displays = options.size?.map(parseDisplay) ?? DISPLAYS;
  // Each display is applied once: returning to a smaller one would keep a stale scroll offset and text scale.
  const variants = displays.flatMap((display) =>
    themes.map((theme) => ({ display, theme, deviceScaleFactor: 2 })),
  );

  if (!options['skip-build']) buildPreview();
  const preview = await startPreview();
  try {
    const capturedStates = await captureStates(preview, states, variants);
    const imagePaths = capturedStates.flatMap((state) =>
      variants.map((variant) => getScreenshotPath(state, variant)),
    );
    console.log(`Wrote ${imagePaths.length} screenshots to ${OUTPUT_DIRECTORY}`);
    if (options.sheet) await writeContactSheets(preview, imagePaths);
  } finally {
    await preview.close();
  }
}

captureScreenshots();

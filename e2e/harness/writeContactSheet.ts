import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';

const STYLE = `
  body { display: inline-flex; align-items: flex-start; gap: 16px; margin: 0; padding: 16px; background: #8d95a5 }
  figure { margin: 0; width: min-content; font: 13px sans-serif }
  figcaption { height: 34px }
  img { display: block; zoom: 0.5; border-radius: 48px }`;

function renderFigure(imagePath: string): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<figure><figcaption>${path.parse(imagePath).name}</figcaption><img src="${source}"></figure>`;
}

/** Draws the 2x screenshots at `imagePaths` side by side into one picture. */
export async function writeContactSheet(browser: Browser, imagePaths: string[], outputPath: string) {
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${STYLE}</style>${imagePaths.map(renderFigure).join('')}`);
  await page.locator('body').screenshot({ path: outputPath });
  await page.close();
}

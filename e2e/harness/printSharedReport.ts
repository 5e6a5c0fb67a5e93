import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { BUILD_DIRECTORY } from '../../scripts/paths';
import { tapButton } from './controls';

/** The PDFs stay here, for a person to look at. */
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'reports');
/** A4 less its margins, in CSS pixels. */
const PRINTABLE_WIDTH_PX = Math.floor(((595 - 2 * 40) * 96) / 72);

/** Taps Share, and prints the document that the preview hands over. */
export async function printSharedReport(page: Page, outputName: string) {
  await tapButton(page, 'Report');
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')]);

  const documentPage = await page.context().newPage();
  const requestedUrls: string[] = [];
  documentPage.on('request', (request) => requestedUrls.push(request.url()));
  await documentPage.setViewportSize({ width: PRINTABLE_WIDTH_PX, height: 1_000 });
  await documentPage.emulateMedia({ media: 'print' });
  await documentPage.setContent(readFileSync(await download.path(), 'utf8'));
  const pdfPath = path.join(OUTPUT_DIRECTORY, `${outputName}.pdf`);
  await documentPage.pdf({ path: pdfPath, preferCSSPageSize: true });

  // -raw keeps glyphs of a fallback font on their line. Every page ends with a form feed.
  const pageTexts = execFileSync('pdftotext', ['-raw', pdfPath, '-'], { encoding: 'utf8' })
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' '));
  return { documentPage, pdfPath, pageTexts, requestedUrls, fileName: download.suggestedFilename() };
}

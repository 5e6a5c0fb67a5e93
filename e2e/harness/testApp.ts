import { after, it } from 'node:test';
import type { Page } from 'playwright-core';
import { startPreview, type Preview } from './preview';
import { runApp, type AppOptions } from './runApp';

let preview: Promise<Preview> | undefined;

after(async () => (await preview)?.close());

/** Declares a test that starts from a newly opened app. The tests of a file share one browser. */
export function testApp(name: string, options: AppOptions, runTest: (page: Page) => Promise<void>): void {
  it(name, async () => {
    preview ??= startPreview();
    await runApp(await preview, options, runTest);
  });
}

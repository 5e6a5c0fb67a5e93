import { availableParallelism } from 'node:os';
import path from 'node:path';
import * as esbuild from 'esbuild';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../../scripts/launchChromium';
import { BUILD_DIRECTORY, REPOSITORY_ROOT } from '../../scripts/paths';
import { runExpo } from '../../scripts/runExpo';

const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

export const PAGE_CONCURRENCY = Math.min(availableParallelism(), 3);

/** A served web build and the browser that opens it. */
export interface Preview {
  url: string;
  browser: Browser;
  close(): Promise<void>;
}

/** Exports a production web build of the development entry. Metro's cache makes a repeat build fast. */
export function buildPreview(): void {
  console.log('Building the web preview');
  runExpo(['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev'], REPOSITORY_ROOT);
}

export async function startPreview(directory = PREVIEW_DIRECTORY): Promise<Preview> {
  const browser = await launchChromium();
  const server = await esbuild.context({ logLevel: 'silent' });
  const { port } = await server.serve({ servedir: directory, host: '127.0.0.1', port: 0 });
  return {
    url: `http://127.0.0.1:${port}/`,
    browser,
    async close() {
      await browser.close();
      await server.dispose();
    },
  };
}

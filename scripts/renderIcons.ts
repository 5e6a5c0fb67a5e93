// Renders the app's icons and splash image from the SVG layers in assets/source.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from './launchChromium';
import { REPOSITORY_ROOT } from './paths';

interface Icon {
  outputPath: string;
  /** Bottom layer first. */
  layers: string[];
  sizePx?: number;
  layerScale?: number;
  cornerRadiusPct?: number;
  backgroundColor?: string;
}

// Android shows the central 72 dp of a 108 dp layer, and guarantees only a 66 dp circle.
const ADAPTIVE_LAYER_SCALE = 0.6;

const ICONS: Icon[] = [
  { outputPath: 'assets/icon.png', layers: ['background', 'mark'] },
  { outputPath: 'assets/icon-dark.png', layers: ['mark'] },
  { outputPath: 'assets/icon-tinted.png', layers: ['mark-monochrome'], backgroundColor: 'black' },
  { outputPath: 'assets/adaptive-background.png', layers: ['background'] },
  { outputPath: 'assets/adaptive-foreground.png', layers: ['mark'], layerScale: ADAPTIVE_LAYER_SCALE },
  {
    outputPath: 'assets/adaptive-monochrome.png',
    layers: ['mark-monochrome'],
    layerScale: ADAPTIVE_LAYER_SCALE,
  },
  { outputPath: 'assets/splash.png', layers: ['background', 'mark'], sizePx: 512, cornerRadiusPct: 22.5 },
  { outputPath: 'dev/favicon.png', layers: ['background', 'mark'], sizePx: 96, cornerRadiusPct: 22.5 },
];

function renderHtml({
  layers,
  layerScale = 1,
  cornerRadiusPct = 0,
  backgroundColor = 'transparent',
}: Icon): string {
  const images = layers.map((layer) =>
    readFileSync(path.join(REPOSITORY_ROOT, `assets/source/${layer}.svg`), 'utf8'),
  );
  return `<style>
    body { background: ${backgroundColor} }
    svg { position: fixed; inset: 0; scale: ${layerScale}; border-radius: ${cornerRadiusPct}% }
  </style>${images.join('')}`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const icon of ICONS) {
    const { outputPath, sizePx = 1024 } = icon;
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(renderHtml(icon));
    await page.screenshot({ path: path.join(REPOSITORY_ROOT, outputPath), omitBackground: true });
    console.log(outputPath);
  }
  await browser.close();
}

renderIcons();

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../chromium';
import { runScript } from '../runScript';
import { drawMark, type MarkColors } from './drawMark';

interface ImageSpecification {
  fileName: string;
  colors: MarkColors;
  scale: number;
  sizePx?: number;
  background?: string;
}

const OUTPUT_DIRECTORY = 'assets/images';

const ICON_COLORS = { tree: '#F7F3E8', throwline: '#D9A63E' };
// Android uses only the alpha channel of these images.
const SILHOUETTE_COLORS = { tree: 'white', throwline: 'white' };

// A launcher may crop an adaptive icon to the central 66 dp of its 108 dp.
const ADAPTIVE_ICON_SCALE = 0.56;

const IMAGES: ImageSpecification[] = [
  { fileName: 'icon.png', colors: ICON_COLORS, scale: 0.86, background: '#1F3A2E' },
  { fileName: 'android-icon-foreground.png', colors: ICON_COLORS, scale: ADAPTIVE_ICON_SCALE },
  {
    fileName: 'android-icon-monochrome.png',
    colors: SILHOUETTE_COLORS,
    scale: ADAPTIVE_ICON_SCALE,
  },
  { fileName: 'notification-icon.png', colors: SILHOUETTE_COLORS, scale: 1, sizePx: 96 },
  { fileName: 'splash-icon.png', colors: { tree: '#1F3A2E', throwline: '#C69E48' }, scale: 1 },
  { fileName: 'splash-icon-dark.png', colors: { tree: '#7FA98A', throwline: '#EBCB82' }, scale: 1 },
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { fileName, colors, scale, sizePx = 1024, background = 'none' } of IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<body style="margin: 0; background: ${background}">${drawMark(colors, scale)}</body>`,
      );
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

runScript(renderImages);

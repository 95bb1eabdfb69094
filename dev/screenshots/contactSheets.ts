import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from '@playwright/test';

import { OUTPUT_DIRECTORY } from './captureOptions';

const SCREENSHOTS_PER_SHEET = 5;

const SHEET_CSS = `
  body { margin: 0; }
  main { display: flex; gap: 16px; width: max-content; padding: 16px; background: #ddd6c1; }
  figure { margin: 0; width: min-content; }
  figcaption { height: 40px; font: 600 16px/18px sans-serif; overflow-wrap: anywhere; }
  img { display: block; border-radius: 16px; }
`;

function renderFigure(screenshotPath: string, scale: number): string {
  const dataUrl = `data:image/png;base64,${readFileSync(screenshotPath, 'base64')}`;
  const label = path.basename(screenshotPath, '.png');
  return `<figure><figcaption>${label}</figcaption><img srcset="${dataUrl} ${scale}x"></figure>`;
}

/** `scale` is the pixel ratio of the screenshots. Returns the paths of the sheets. */
export async function writeContactSheets(
  browser: Browser,
  sheetName: string,
  screenshotPaths: string[],
  scale: number,
): Promise<string[]> {
  const page = await browser.newPage({ deviceScaleFactor: scale });
  const sheetPaths: string[] = [];
  for (let index = 0; index < screenshotPaths.length; index += SCREENSHOTS_PER_SHEET) {
    const figures = screenshotPaths
      .slice(index, index + SCREENSHOTS_PER_SHEET)
      .map((screenshotPath) => renderFigure(screenshotPath, scale));
    const sheetPath = path.join(
      OUTPUT_DIRECTORY,
      `sheet-${sheetName}-${sheetPaths.length + 1}.png`,
    );
    await page.setContent(`<style>${SHEET_CSS}</style><main>${figures.join('')}</main>`);
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}

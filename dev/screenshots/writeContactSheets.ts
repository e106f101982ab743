import type { Browser } from 'playwright-core';

import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const COLUMN_COUNT = 5;
const SCREENS_PER_SHEET = 10;

const SHEET_STYLE = `
  body { margin: 0; }
  main { display: inline-grid; gap: 16px; padding: 16px; background: #555a68; }
  figure { margin: 0; }
  figcaption { padding: 0 4px 6px; color: #fff; font: bold 15px sans-serif; }
  img { display: block; width: 100%; border-radius: 24px; }`;

async function createFigureHtml(screenshotPath: string): Promise<string> {
  const pngBase64 = await readFile(screenshotPath, 'base64');
  const caption = path.basename(screenshotPath, '.png');
  return `<figure><figcaption>${caption}</figcaption><img src="data:image/png;base64,${pngBase64}"></figure>`;
}

/** Composes `screenshotPaths` into `<outputPrefix>-1.png`, `-2.png` and so on; returns the paths. */
export async function writeContactSheets(
  browser: Browser,
  options: { outputPrefix: string; screenshotPaths: string[]; screenWidth: number },
): Promise<string[]> {
  const { outputPrefix, screenshotPaths, screenWidth } = options;
  await mkdir(path.dirname(outputPrefix), { recursive: true });
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let startIndex = 0; startIndex < screenshotPaths.length; startIndex += SCREENS_PER_SHEET) {
    const figures = await Promise.all(
      screenshotPaths.slice(startIndex, startIndex + SCREENS_PER_SHEET).map(createFigureHtml),
    );
    const columns = `repeat(${Math.min(figures.length, COLUMN_COUNT)}, ${screenWidth}px)`;
    await page.setContent(
      `<style>${SHEET_STYLE}</style><main style="grid-template-columns: ${columns}">${figures.join('')}</main>`,
    );
    const sheetPath = `${outputPrefix}-${sheetPaths.length + 1}.png`;
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}

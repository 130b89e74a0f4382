import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import appJson from '../../app.json' with { type: 'json' };
import { getChromiumOptions } from '../browser/chromium-options';

const SIZE_PX = 1024;
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets/images');
const BACKGROUND = `background: ${appJson.expo.android.adaptiveIcon.backgroundColor}`;

/** Android may crop an adaptive icon to a centred circle of 61% of its width. */
const IMAGES = [
  { name: 'icon', markPercent: 94, style: BACKGROUND },
  { name: 'adaptive-icon', markPercent: 60, style: '' },
  { name: 'adaptive-icon-monochrome', markPercent: 60, style: 'filter: url(#monochrome)' },
  { name: 'splash-icon', markPercent: 90, style: `${BACKGROUND}; border-radius: 50%` },
];

const markSvg = await readFile(path.join(import.meta.dirname, 'mark.svg'), 'utf8');
const browser = await chromium.launch(getChromiumOptions());
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const { name, markPercent, style } of IMAGES) {
  await page.setContent(`
    <style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 100vh; ${style} }
      svg { width: ${markPercent}% }
    </style>
    <div>${markSvg}</div>`);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
}
await browser.close();

import { chromium, type Page } from '@playwright/test';

import { getChromiumOptions } from './chromium-options';
import { PHONE_CONTEXT_OPTIONS, startPreview } from './start-preview';

const OUTPUT_DIRECTORY = 'docs/screenshots';

async function saveScreenshot(page: Page, name: string, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
  );
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png` });
}

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '16px';
    heading.scrollIntoView();
  });
}

await using browser = await chromium.launch(getChromiumOptions());
const preview = await startPreview();
try {
  const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, deviceScaleFactor: 2 });
  await preview.configureContext(context);
  const page = await context.newPage();
  await page.goto(preview.url, { waitUntil: 'networkidle' });
  const bestRide = page
    .getByRole('button', { name: /^Best ride this week/ })
    .filter({ hasNotText: 'checked' });
  await bestRide.waitFor();
  await saveScreenshot(page, 'home', 'light');

  await bestRide.click();
  await page.getByText('Why this score').waitFor();
  await saveScreenshot(page, 'verdict', 'dark');

  await scrollToHeading(page, 'Wind along the route');
  await saveScreenshot(page, 'wind', 'light');

  await page.getByRole('button', { name: 'Heatmap' }).click();
  await page.getByLabel(/best start$/).waitFor();
  await saveScreenshot(page, 'heatmap', 'dark');
} finally {
  await preview.close();
}

import { chromium, expect as playwrightExpect } from '@playwright/test';
import { afterAll, beforeAll, onTestFinished, test } from 'vitest';

import { getChromiumOptions } from '@dev/browser/chromium-options';
import { PHONE_CONTEXT_OPTIONS, startPreview } from '@dev/browser/start-preview';
import { writeGpx } from '@dev/fixtures/route-files';
import { generateTrack } from '@dev/fixtures/tracks';

const BUNDLE_TIMEOUT_MILLISECONDS = 600_000;
const expect = playwrightExpect.configure({ timeout: 30_000 });

let browser;
let preview;

beforeAll(async () => {
  browser = await chromium.launch(getChromiumOptions());
  preview = await startPreview({ weatherScenario: 'south-wind' });
}, BUNDLE_TIMEOUT_MILLISECONDS);

afterAll(async () => {
  await browser?.close();
  await preview?.close();
});

async function importNorthAndBack() {
  const context = await browser.newContext(PHONE_CONTEXT_OPTIONS);
  onTestFinished(() => context.close());
  await preview.configureContext(context, { generatedRouteCount: 0 });
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await page.goto(preview.url);
  await page.getByRole('button', { name: 'Import' }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose file' }).click(),
  ]);
  const gpx = writeGpx(generateTrack({ distanceM: 20_000 }), { name: 'North road' });
  await fileChooser.setFiles({
    name: 'north.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(gpx),
  });
  await page.getByText('Out-and-back', { exact: true }).click();
  await page.getByRole('button', { name: 'Save route' }).click();
  await expect(page.getByText('Why this score')).toBeVisible();
  return { page, errors };
}

test('an imported file reaches its verdict through the server, with no console error', async () => {
  const { page, errors } = await importNorthAndBack();

  await expect(page.getByLabel(/^Out\b.*tailwind/i)).toBeVisible();
  await expect(page.getByLabel(/^Back\b.*headwind/i)).toBeVisible();
  expect(errors).toEqual([]);
});

test('the verdict survives a reload while the server is unreachable', async () => {
  const { page } = await importNorthAndBack();

  await page.route(`${preview.backend.url}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByLabel(/^Out\b.*tailwind/i)).toBeVisible();
});

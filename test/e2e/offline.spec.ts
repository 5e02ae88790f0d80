import type { Page } from '@playwright/test';
import { expect, openApp, setConditions, test } from './fixtures';

/** The first start of the dev server renders the tiles, which takes longer than a request waits. */
const EXPORT_TIMEOUT_MS = 100_000;

async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
}

test.beforeEach(async ({ request, baseURL }) => {
  const contentPort = Number(new URL(baseURL!).port) + 1;
  await request.get(`http://127.0.0.1:${contentPort}/pack-manifest.json`, {
    timeout: EXPORT_TIMEOUT_MS,
  });
});

test('the exported pack installs from the offer and survives a reload', async ({ page }) => {
  await openApp(page, { settings: { hasSeenPackOffer: false } });
  await page.getByRole('button', { name: /^Download \(\d+\.\d MB\)$/ }).click();
  await expect(page.getByText('The chart is saved')).toBeVisible();

  const bundleResponse = page.waitForResponse('**/bundle.json');
  await page.reload();
  expect((await bundleResponse).status()).toBe(304);
  await openSettings(page);
  await setConditions(page, { isOnline: false });

  await expect(page.getByText('Ready for offline use')).toBeVisible();
});

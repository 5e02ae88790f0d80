import type { Page } from '@playwright/test';
import { expect, openApp, test } from './fixtures';

test.use({ viewport: { width: 390, height: 844 } });

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function longPressMap(page: Page) {
  await expect(page.getByRole('button', { name: 'My Points' })).toBeVisible();
  await page.mouse.click(120, 480, { delay: 1000 });
}

test('a point is refused without a name, then added and deleted (acceptance checks 1 to 3)', async ({
  page,
}) => {
  await openApp(page, { simulator: { hasGps: false } });
  await longPressMap(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('   ');
  await tapButton(page, 'Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Name' }).fill('Swim stop');
  await tapButton(page, 'Save');
  await expect(page.getByLabel('Swim stop', { exact: true })).toBeVisible();

  await page.reload();
  await tapButton(page, 'My Points');
  await expect(page.getByText('1 point · newest first')).toBeVisible();
  await page.getByRole('button', { name: 'Swim stop Other' }).click();
  await tapButton(page, 'Edit');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete point');
  await expect(page.getByLabel('Swim stop', { exact: true })).toHaveCount(0);
  await tapButton(page, 'My Points');
  await expect(page.getByText('No points yet — long-press the map to add one.')).toBeVisible();
});

test('an export brings a point back after "Delete all my data"', async ({ page }) => {
  const name = 'Bäch <Süd> & "Ost" 🌊';
  await openApp(page);
  await longPressMap(page);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tapButton(page, 'Save');

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Privacy' }).click();
  await page.getByRole('button', { name: 'Export or import points' }).click();
  const download = page.waitForEvent('download');
  await tapButton(page, 'Export all points');
  const exportPath = await (await download).path();

  await page.getByRole('button', { name: 'Delete all my data' }).click();
  await tapButton(page, 'Delete everything');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();

  await page.reload();
  await tapButton(page, 'My Points');
  await tapButton(page, 'GPX');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import a GPX file');
  await (await fileChooser).setFiles(exportPath);
  await expect(page.getByText('1 point imported')).toBeVisible();
  await tapButton(page, 'Close');
  await expect(page.getByRole('button', { name })).toBeVisible();
});

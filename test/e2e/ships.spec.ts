import { expect, openApp, setConditions, test } from './fixtures';

test.use({ timezoneId: 'America/New_York' });

/** Still Sunday evening in New York. */
const MONDAY_NIGHT = '2027-01-11T00:30:00+01:00';

test('a phone set to New York shows the Swiss day and keeps a picked date', async ({ page }) => {
  await openApp(page, { time: MONDAY_NIGHT });
  await page.getByRole('tab', { name: 'Ships' }).click();
  await page.getByRole('searchbox', { name: 'Search stations' }).fill('Waedenswil');
  await page.getByRole('button', { name: /^Wädenswil/ }).click();

  await page.getByRole('button', { name: 'Today, Mon 11 Jan' }).click();
  await page.getByRole('button', { name: '17 January 2027' }).click();

  await expect(page.getByRole('button', { name: 'Sun 17 Jan' })).toBeVisible();
});

test('the lake values keep their Swiss time when the phone goes offline', async ({ page }) => {
  await openApp(page, { time: MONDAY_NIGHT });
  await page.getByRole('tab', { name: 'Lake' }).click();
  await expect(page.getByRole('img', { name: /Water temperature over 7 days/ })).toBeVisible();

  await setConditions(page, { isOnline: false });

  await expect(page.getByText('These are the last values received')).toBeVisible();
  await expect(page.getByText('Zürich · measured 00:30')).toBeVisible();
});

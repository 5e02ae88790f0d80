import { captureScreens } from './captureScreens';

captureScreens('menu', async ({ page, t, open, capture }) => {
  await open();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await capture('more');
  await page.getByRole('button', { name: t('menu.entries.About.title') }).click();
  await capture('about');
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('menu.entries.Settings.title') }).click();
  await capture('settings');
  await page.getByRole('radio', { name: t('common.sports.kite') }).click();
  await capture('sport-offer');
});

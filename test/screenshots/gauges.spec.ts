import { setConditions } from '../e2e/fixtures';
import { captureScreens } from './captureScreens';

captureScreens('gauges', async ({ page, t, open, capture }) => {
  await open({ time: '2027-01-11T09:41:00+01:00', simulator: { isOnline: false } });
  await page.getByRole('tab', { name: t('common.tabs.lake') }).click();
  await capture('offline-empty');

  await setConditions(page, { isOnline: true, gaugeMode: 'failing' });
  await page.getByText(t('gauges.failed.title')).waitFor();
  await capture('failed-empty');

  await setConditions(page, { gaugeMode: 'slow' });
  await page.getByRole('button', { name: t('common.retry') }).click();
  await capture('loading');

  await page.clock.fastForward(8000);
  await page.getByText(t('gauges.temperature.title')).waitFor();
  await capture('current');
  await page.getByText(t('common.lakes.walen'), { exact: true }).last().scrollIntoViewIfNeeded();
  await capture('levels');

  await setConditions(page, { gaugeMode: 'failing' });
  await page.clock.fastForward('07:00:00');
  await page.getByText(t('gauges.failed.title')).scrollIntoViewIfNeeded();
  await capture('failed-stale');

  await setConditions(page, { isOnline: false });
  await capture('offline-stale');
});

import { ROUTES } from '../../dev/simulator/routes';
import { selectRoute } from '../e2e/fixtures';
import { captureScreens } from './captureScreens';

const ZOOM_DURATION_MS = 500;

captureScreens('chart', async ({ page, t, open, capture }) => {
  async function zoomBy(levelCount: number) {
    const name = t(levelCount > 0 ? 'map.controls.zoomIn' : 'map.controls.zoomOut');
    for (let level = 0; level < Math.abs(levelCount); level++) {
      await page.getByRole('button', { name }).click();
      await page.waitForTimeout(ZOOM_DURATION_MS);
    }
  }

  await open({ simulator: { route: ROUTES.hurden } });
  await page.getByRole('img', { name: t('chart.vessel') }).waitFor();
  await capture('islands');
  await zoomBy(2);
  await capture('channel');
  await zoomBy(-4);
  await capture('lake');
  await zoomBy(-2);
  await capture('overview');
  await selectRoute(page, ROUTES.canal);
  await zoomBy(3);
  await capture('canal');
});

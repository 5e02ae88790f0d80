import type { Page } from '@playwright/test';
import type { Pack } from '../../scripts/export/createPack';
import { setConditions } from '../e2e/fixtures';
import { createTestPack, createTestTiles } from '../fakes/hostedContent';
import { serveFile, serveHalf, startLoopbackHost } from '../fakes/loopbackHost';
import { captureScreens } from './captureScreens';

const FIRST_PACK = createTestPack(createTestTiles(1, 300));
const SECOND_PACK = createTestPack(createTestTiles(2, 320));

/** Redirects the page's pack requests to a host that can stall or damage an archive. */
async function startPackHost(page: Page) {
  const host = await startLoopbackHost();
  page.on('close', host.close);
  await page.route('**/pack-*', (route) =>
    route.continue({ url: host.url + new URL(route.request().url()).pathname }),
  );
  return ({ manifest, archive }: Pack, archiveRoute = serveFile(archive)) => {
    const routes = {
      'pack-manifest.json': serveFile(JSON.stringify(manifest)),
      [manifest.fileName]: archiveRoute,
    };
    for (const [fileName, route] of Object.entries(routes)) {
      host.routes.set(fileName, (request, response) =>
        route(request, response.setHeader('Access-Control-Allow-Origin', '*')),
      );
    }
  };
}

captureScreens('offline-settings', async ({ page, t, open, capture }) => {
  const publishPack = await startPackHost(page);
  const getButton = (name: string) => page.getByRole('button', { name });
  async function captureSection(stateName: string) {
    await page
      .getByText(t('offline.pack.title'), { exact: true })
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.getByText(t('offline.content.title')).scrollIntoViewIfNeeded();
    await capture(stateName);
  }

  publishPack(FIRST_PACK, serveHalf(FIRST_PACK.archive, 'stall'));
  await open({ simulator: { isOnline: false } });
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await getButton(t('menu.entries.Settings.title')).click();
  await captureSection('no-connection');
  await setConditions(page, { isOnline: true });
  await captureSection('available');
  await getButton(' MB)').click();
  await captureSection('downloading');
  await getButton(t('common.cancel')).click();

  publishPack(FIRST_PACK);
  await getButton(' MB)').click();
  await page.getByText(t('offline.pack.ready')).waitFor();
  await captureSection('installed');

  publishPack(SECOND_PACK, serveFile(FIRST_PACK.archive));
  await getButton(t('offline.content.check')).click();
  await captureSection('update');
  await getButton(' MB)').click();
  await captureSection('failed');
  await getButton(t('offline.pack.delete')).click();
  await capture('delete');
});

captureScreens('offline-offer', async ({ page, t, open, capture }) => {
  const publishPack = await startPackHost(page);
  const getButton = (name: string) => page.getByRole('button', { name });

  publishPack(FIRST_PACK, serveHalf(FIRST_PACK.archive, 'stall'));
  await open({ settings: { hasSeenPackOffer: false } });
  await getButton(' MB)').waitFor();
  await capture('available');
  await getButton(' MB)').click();
  await capture('downloading');
  await setConditions(page, { isOnline: false });
  await capture('failed');

  publishPack(FIRST_PACK);
  await setConditions(page, { isOnline: true });
  await getButton(t('common.retry')).click();
  await page.getByText(t('offline.offer.done')).waitFor();
  await capture('done');
});

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { captureScreens } from './captureScreens';

/** Sample points in open water; they state nothing about the lake. */
const SAMPLE_GPX = `<gpx>
<wpt lat="47.2262" lon="8.7121"><time>2026-08-14T15:00:00Z</time><name>Swim stop</name><desc>Bring the ladder</desc><sym>Swimming Area</sym></wpt>
<wpt lat="47.2308" lon="8.7352"><time>2026-07-30T19:00:00Z</time><name>Sunset anchorage</name><desc>Our evening spot in July.
Leave before dark.</desc><sym>Anchor</sym></wpt>
<wpt lat="47.2441" lon="8.6702"><time>2026-06-06T09:00:00Z</time><name>Lost mooring line</name><sym>Danger Area</sym></wpt>
<wpt lat="47.2215" lon="8.8105"><time>2026-05-17T11:00:00Z</time><name>Birthday lunch with the whole crew and everyone's grandparents and cousins</name><sym>Restaurant</sym></wpt>
<wpt lat="47.3012" lon="8.5712"><time>2026-05-02T08:00:00Z</time><name>Regatta start</name></wpt>
<wpt lat="46.45" lon="6.55"><name>Holiday mooring</name></wpt>
<trk/></gpx>`;

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

async function openFromMore(page: Page, t: TFunction, entry: 'MyPoints' | 'Privacy') {
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await tapButton(page, t(`menu.entries.${entry}.description`));
}

async function importText(page: Page, t: TFunction, text: string) {
  await page.getByRole('button', { name: t('points.transfer.button'), exact: true }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, t('points.transfer.import'));
  const file = { name: 'points.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

captureScreens('points', async ({ page, t, open, capture }) => {
  await open();
  await openFromMore(page, t, 'MyPoints');
  await capture('empty');
  await importText(page, t, 'no GPX');
  await capture('import-refused');
  await tapButton(page, t('common.close'));
  await importText(page, t, SAMPLE_GPX);
  await capture('import-report');
  await tapButton(page, t('common.close'));
  await capture('list');
  await page.getByRole('searchbox').fill('xyz');
  await capture('no-match');
  await page.getByRole('searchbox').fill('');

  await tapButton(page, t('points.list.savePosition'));
  await capture('editor-new');
  await page.getByRole('textbox', { name: t('points.note') }).fill('Sand, 4 m');
  await tapButton(page, t('common.save'));
  await capture('editor-error');
  await tapButton(page, t('common.back'));
  await capture('editor-discard');
  await tapButton(page, t('points.editor.discard'));

  await tapButton(page, 'Sunset anchorage');
  await capture('detail');
  await tapButton(page, t('common.edit'));
  await capture('editor-edit');
  await tapButton(page, t('common.delete'));
  await capture('editor-delete');
});

captureScreens('privacy', async ({ page, t, open, capture }) => {
  await page.addInitScript(() => localStorage.setItem('point:damaged', '{'));
  await open({ simulator: { access: 'denied' } });
  await openFromMore(page, t, 'MyPoints');
  await importText(page, t, SAMPLE_GPX);
  await tapButton(page, t('common.close'));
  await tapButton(page, t('common.back'));
  await openFromMore(page, t, 'Privacy');
  await capture('top');
  await page.getByRole('button', { name: t('privacy.deleteAll.title') }).scrollIntoViewIfNeeded();
  await capture('bottom');
  await tapButton(page, t('privacy.deleteAll.title'));
  await capture('delete-all');
  await tapButton(page, t('common.cancel'));
  await tapButton(page, t('points.transfer.title'));
  await capture('transfer');
  await tapButton(page, t('common.cancel'));
  await tapButton(page, t('common.back'));
  await openFromMore(page, t, 'MyPoints');
  await capture('points-without-location');
  await tapButton(page, t('points.list.savePosition'));
  await capture('location-off');
});

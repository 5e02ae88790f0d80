import type { Page } from '@playwright/test';
import bundle from '../../assets/content/bundle.json';
import { sizes } from '../../src/shared/design/tokens';
import { selectRoute, setConditions } from '../e2e/fixtures';
import { captureScreens } from './captureScreens';

const ARTICLE_IDS = ['shore-zones', 'fines', 'priority', 'meeting', 'signs', 'lights'];

/** A phone stacks the detail on the list; the wide layout shows both. */
async function returnToList(page: Page, backLabel: string) {
  const isStacked = (page.viewportSize()?.width ?? 0) < sizes.wideLayoutWidth;
  if (isStacked) await page.getByRole('button', { name: backLabel }).click();
}

captureScreens('ports', async ({ page, t, open, capture }) => {
  await open();
  await page.getByRole('tab', { name: t('common.tabs.ports') }).click();
  await capture('list');
  await page.getByRole('checkbox', { name: t('ports.requirements.fuel') }).click();
  await capture('filtered');
  await page.getByRole('button', { name: 'Hafen Wollishofen' }).click();
  await capture('detail');
  await page.getByText(t('ports.coordinates'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('detail-end');
  await returnToList(page, t('common.back'));
  await page.getByRole('searchbox', { name: t('ports.search') }).fill('Baech');
  await page.getByRole('button', { name: 'Hafen Bäch' }).click();
  await capture('little-known');
  await returnToList(page, t('common.back'));
  await page.getByRole('searchbox', { name: t('ports.search') }).fill('Genf');
  await capture('empty');
});

captureScreens('contacts', async ({ page, t, open, capture }) => {
  await open({ simulator: { canDial: false } });
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('menu.entries.Contacts.description') }).click();
  await capture('list');
  await page.getByRole('button', { name: '+41 44 411 84 11' }).click();
  await capture('actions');
  await page.getByRole('dialog').getByRole('button', { name: '+41 44 411 84 11' }).click();
  await capture('cannot-dial');
});

captureScreens('emergency', async ({ page, t, open, capture }) => {
  await open({ simulator: { hasGps: false, access: 'blocked' }, time: '2027-07-10T12:00:00Z' });
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('menu.entries.Emergency.description') }).click();
  await capture('no-access');
  await setConditions(page, { access: 'granted' });
  await page.getByRole('button', { name: t('contacts.position.noAccess.action') }).click();
  await capture('no-fix');
  await setConditions(page, { hasGps: true });
  await page.getByText(t('contacts.position.lv95')).waitFor();
  await capture('position');
  await setConditions(page, { hasGps: false });
  await page.clock.fastForward('03:00');
  await capture('stale');
  await selectRoute(page, { label: 'Lake Geneva', speedKmh: 0, waypoints: [[6.6, 46.45]] });
  await setConditions(page, { hasGps: true });
  await page.getByText(t('contacts.position.outside')).waitFor();
  await capture('outside');
});

captureScreens('info', async ({ page, t, open, capture }) => {
  await open();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('menu.entries.Info.description') }).click();
  await capture('list');
  for (const article of bundle.infoArticles.filter(({ id }) => ARTICLE_IDS.includes(id))) {
    const rowOptions = [article.summary, article.summaryEn].map((name) => ({ name }));
    await page
      .getByRole('button', rowOptions[0])
      .or(page.getByRole('button', rowOptions[1]))
      .click();
    await capture(article.id);
    await returnToList(page, t('common.back'));
  }
  await page.getByRole('checkbox', { name: t('articles.sections.emergency') }).click();
  await capture('emergency');
  await page.getByRole('searchbox', { name: t('articles.search') }).fill('xyz');
  await capture('empty');
});

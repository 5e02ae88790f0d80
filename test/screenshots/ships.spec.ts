import { sizes } from '../../src/shared/design/tokens';
import { captureScreens } from './captureScreens';

captureScreens('ships', async ({ page, t, open, capture }) => {
  const isWideLayout = (page.viewportSize()?.width ?? 0) >= sizes.wideLayoutWidth;
  const searchField = page.getByRole('searchbox', { name: t('ships.search') });

  async function openStation(name: string) {
    await searchField.fill(name);
    await page
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .first()
      .click();
  }
  async function closeStation() {
    if (!isWideLayout)
      await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  }

  await open({ time: '2027-01-11T09:41:00+01:00' });
  await page.getByRole('tab', { name: t('common.tabs.ships') }).click();
  await capture('list');
  await searchField.fill('Genf');
  await capture('no-match');

  await openStation('Wädenswil');
  await capture('today');
  await page
    .getByRole('button', { name: t('ships.chooseDate', { date: '' }) })
    .last()
    .click();
  await capture('date-picker');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await closeStation();

  await openStation('Zürich Bürkliplatz');
  await page.getByRole('button', { name: t('ships.nextDeparture') }).click();
  await capture('round-trip');
  await closeStation();

  await openStation('Insel Ufenau');
  await capture('no-departures');
  await closeStation();

  await openStation('Quinten');
  await capture('not-covered');
  await closeStation();

  await page.clock.fastForward('07:00:00');
  await openStation('Rapperswil SG');
  await capture('all-departed');

  await page.getByRole('button', { name: t('common.showOnMap') }).click();
  await page.getByRole('button', { name: t('ships.fullTimetable') }).waitFor();
  await capture('map-sheet');
});

import type { Page } from '@playwright/test';
import bundle from '../../assets/content/bundle.json';
import { ROUTES, type Route } from '../../dev/simulator/routes';
import type { LonLat } from '../../src/shared/geo/coordinates';
import { findUnlabelledControls } from './findUnlabelledControls';
import {
  advanceSeconds,
  expect,
  getSimulatorEvents,
  openApp,
  selectRoute,
  setConditions,
  test,
} from './fixtures';

const OFF_ZURICH: LonLat = [8.5435, 47.359];
const OFF_LACHEN: LonLat = [8.8435, 47.1985];
const WALENSTADT_BAY: LonLat = [9.2997, 47.1245];
const RAPPERSWIL_QUAY: LonLat = [8.8135, 47.2257];

function createStandstill(position: LonLat): Route {
  return { label: 'Standstill', speedKmh: 0, waypoints: [position] };
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Opens a fresh install and passes the first launch. */
async function openAsNewUser(page: Page, time: string, route: Route) {
  await openApp(page, { time, settings: null, simulator: { access: 'undetermined', route } });
  await pressButton(page, 'Continue');
  await pressButton(page, 'I understand');
  await expect(page.getByText('Waiting for GPS')).toBeHidden();
}

test.afterEach(async ({ page }) => expect(await findUnlabelledControls(page)).toEqual([]));

test('a skipper goes from Zürich to Lachen and anchors overnight', async ({ page }) => {
  const departure: Route = {
    label: 'Zürich',
    speedKmh: 25,
    waypoints: [OFF_ZURICH, [8.555, 47.34]],
  };
  await openAsNewUser(page, '2027-07-10T17:00:00+02:00', departure);

  await test.step('is slowed down in the lower basin', async () => {
    await advanceSeconds(page, 7);
    await expect(page.getByText('Slow down')).toBeVisible();
  });

  await test.step('looks up the port of Lachen', async () => {
    await pressButton(page, 'Search');
    await page.getByRole('searchbox').fill('bootshafen lachen');
    await pressButton(page, /Bootshafen Lachen/);
    await expect(page.getByRole('heading', { name: 'Bootshafen Lachen' })).toBeVisible();
    await pressButton(page, 'Close');
    await pressButton(page, 'Centre');
  });

  await test.step('passes the Hurden channel without a warning', async () => {
    await selectRoute(page, {
      ...ROUTES.hurden,
      waypoints: [
        [8.79097, 47.20832],
        [8.79883, 47.20611],
      ],
    });
    await advanceSeconds(page, 10);
    await expect(page.getByRole('button', { name: /10 km\/h/ })).toBeVisible();
    await expect(page.getByText(/Slow down|Leave the exclusion zone/)).toBeHidden();
  });

  await test.step('arms the Anchor Guard and is left in peace', async () => {
    await selectRoute(page, createStandstill(OFF_LACHEN));
    await advanceSeconds(page, 2);
    await pressButton(page, 'Anchor');
    await pressButton(page, 'Arm');
    await pressButton(page, 'Done');
    await advanceSeconds(page, 70);
    await expect(page.getByText('Watching', { exact: true })).toBeVisible();
  });

  await test.step('is woken when the anchor drags', async () => {
    await setConditions(page, { isDragging: true });
    await advanceSeconds(page, 18);
    await expect(page.getByRole('alertdialog', { name: 'Anchor dragging' })).toBeVisible();
  });
});

test('a kitesurfer at Walenstadt finds out where the bans are', async ({ page }) => {
  await openAsNewUser(page, '2027-07-10T14:00:00+02:00', createStandstill(WALENSTADT_BAY));

  await pressButton(page, 'Layers and legend');
  await page.getByRole('radio', { name: 'Kite' }).click();
  await pressButton(page, 'Turn off');
  await pressButton(page, 'Close');
  await expect(page.getByText('No kitesurfing here')).toBeVisible();

  // The boat is in the centre of the chart, and so is the ban.
  await page.mouse.click(195, 410);
  await expect(page.getByRole('heading', { name: 'Rules at this spot' })).toBeVisible();
  await expect(page.getByText('No kitesurfing', { exact: true }).first()).toBeVisible();
});

for (const [month, date] of [
  ['February', '2027-02-10'],
  ['July', '2027-07-14'],
]) {
  test(`a tourist in Rapperswil wants a ship and the water temperature in ${month}`, async ({
    page,
  }) => {
    const isCovered = bundle.timetableCoverage.some(({ from, to }) => from <= date && date <= to);
    await openAsNewUser(page, `${date}T10:00:00Z`, createStandstill(RAPPERSWIL_QUAY));

    await page.getByRole('tab', { name: 'Ships' }).click();
    await page.getByRole('button', { name: /Rapperswil SG(?! Hochschule).* m$/ }).click();
    await expect(
      page.getByText(isCovered ? 'Next departure' : 'The timetable for this day is not in the app'),
    ).toBeVisible();
    await pressButton(page, 'Back');

    await page.getByRole('tab', { name: 'Lake' }).click();
    await expect(page.getByRole('img', { name: /Water temperature over 7 days/ })).toBeVisible();
    await pressButton(page, /Temperature of Lake Zurich/);
    expect(await getSimulatorEvents(page)).toContain('Open https://www.wasserschutzpolizei.ch');
  });
}

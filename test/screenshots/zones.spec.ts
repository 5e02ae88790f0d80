import type { Route } from '../../dev/simulator/routes';
import type { LonLat } from '../../src/shared/geo/coordinates';
import { captureScreens } from './captureScreens';

function createRoute(speedKmh: number, from: LonLat, to: LonLat): Route {
  return { label: 'Screenshot', speedKmh, waypoints: [from, to] };
}

const TOWARDS_SHORE = createRoute(25, [8.7745, 47.2308], [8.7745, 47.2336]);
const ALONG_RESERVE = createRoute(15, [8.7815, 47.2078], [8.7865, 47.2078]);

captureScreens('zones-speed', async ({ page, t, open, capture }) => {
  await open({ simulator: { route: TOWARDS_SHORE } });
  await page.getByText(t('zones.chip.ahead', { limitKmh: 10 })).waitFor();
  await capture('ahead');
  await page.getByText(t('zones.banner.speedTitle')).waitFor();
  await capture('warning');
  await page.getByRole('button', { name: /10 km\/h$/ }).click();
  await capture('rules');
});

captureScreens('zones-bans', async ({ page, t, open, capture }) => {
  await open({ settings: { sport: 'kite' }, simulator: { route: ALONG_RESERVE } });
  await page.getByText(t('zones.banner.speedTitle')).waitFor();
  await capture('all-banners');
});

captureScreens('zones-canal', async ({ page, t, open, capture }) => {
  await open({ simulator: { route: createRoute(12, [9.08624, 47.13115], [9.07177, 47.12991]) } });
  await page.getByRole('button', { name: t('zones.banner.dismiss') }).waitFor();
  await capture('notice');
  await page.getByRole('button', { name: /22 km\/h$/ }).click();
  await capture('rules');
});

captureScreens('zones-spots', async ({ page, t, open, capture }) => {
  const spots: [string, LonLat, string][] = [
    ['open-water', [8.705, 47.228], t('zones.detail.noZone.title')],
    ['land', [8.75, 47.28], t('zones.detail.land.title')],
  ];
  for (const [name, position, title] of spots) {
    await open({ simulator: { route: { label: name, speedKmh: 0, waypoints: [position] } } });
    await page.getByText('0.0 km/h').waitFor();
    await capture(`${name}-map`);
    const { width, height } = page.viewportSize()!;
    await page.mouse.click(width / 2, height / 2);
    await page.getByText(title).hover();
    await capture(name);
  }
});

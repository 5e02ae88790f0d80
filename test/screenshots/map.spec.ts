import { ROUTES } from '../../dev/simulator/routes';
import { setConditions } from '../e2e/fixtures';
import { captureScreens } from './captureScreens';

captureScreens('onboarding', async ({ page, t, open, capture }) => {
  await open({ settings: { hasAcceptedDisclaimer: false }, simulator: { access: 'undetermined' } });
  await page.getByText(t('onboarding.location.title')).waitFor();
  await capture('location');
  await page.getByRole('button', { name: t('onboarding.location.skip') }).click();
  await capture('disclaimer');
  await page.getByRole('button', { name: t('onboarding.disclaimer.accept') }).click();
  await capture('location-off');
  await setConditions(page, { access: 'blocked' });
  await page.getByRole('button', { name: t('map.status.locationOff') }).click();
  await capture('location-blocked');
});

captureScreens('map', async ({ page, t, open, capture }) => {
  const clickButton = (name: string) => page.getByRole('button', { name }).first().click();

  async function showPlace(query: string, stateName: string) {
    await clickButton(t('map.controls.search'));
    await page.getByRole('searchbox').fill(query);
    await capture('search');
    await clickButton(query);
    await capture(stateName);
    await clickButton(t('common.close'));
  }

  await open({ simulator: { route: ROUTES.crossing } });
  await page.getByText('25.0').waitFor();
  await capture('under-way');
  await page.mouse.click(120, page.viewportSize().height * 0.45);
  await page.getByRole('button', { name: t('common.close') }).waitFor();
  await capture('spot');
  await clickButton(t('common.close'));
  await clickButton(t('map.controls.layers'));
  await capture('layers');
  await clickButton(t('common.close'));
  await setConditions(page, { isOnline: false, accuracyM: 80 });
  await page.getByText('±80').waitFor();
  await capture('offline-inaccurate');
  await setConditions(page, { isOnline: true, accuracyM: 4 });
  await showPlace('Hafen Wollishofen', 'port');
  await showPlace('Rapperswil SG', 'station');
  await clickButton(t('map.controls.search'));
  await page.getByRole('searchbox').fill('Bodensee');
  await capture('search-empty');
});

import type { Page } from '@playwright/test';
import { ROUTES } from '../../dev/simulator/routes';
import { setConditions } from '../e2e/fixtures';
import { captureScreens } from './captureScreens';

const START_TIME = '2027-07-10T21:30:00+02:00';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

captureScreens('anchor-arming', async ({ page, t, open, capture }) => {
  await open({
    simulator: {
      route: ROUTES.anchorage,
      access: 'denied',
      hasBackgroundAccess: false,
      hasGps: false,
    },
  });
  await pressButton(page, t('map.controls.anchor'));
  await capture('location-off');
  await pressButton(page, t('anchor.refusals.locationOff.action'));
  await capture('waiting');
  await setConditions(page, { hasGps: true, accuracyM: 22 });
  await page.getByRole('button', { name: t('anchor.arm'), exact: true }).waitFor();
  await capture('small-radius');
  await setConditions(page, { accuracyM: 4 });
  await pressButton(page, t('anchor.arm'));
  await capture('refused');
  await pressButton(page, t('anchor.refusals.noBackgroundAccess.action'));
  await capture('off');
  await pressButton(page, t('anchor.arm'));
  await capture('readiness');
  await pressButton(page, t('anchor.testAlarm'));
  await capture('test');
  await pressButton(page, t('anchor.alert.stopTest'));
  await pressButton(page, t('common.done'));
  await capture('move-offer');
});

captureScreens('anchor-watch', async ({ page, t, open, capture }) => {
  await open({
    time: START_TIME,
    simulator: { route: ROUTES.anchorage },
    settings: { hasSeenAnchorChecklist: true },
  });
  await pressButton(page, t('map.controls.anchor'));
  await pressButton(page, t('anchor.arm'));
  await pressButton(page, t('anchor.moveAnchor'));
  const plot = page.getByRole('img', { name: t('anchor.move.hint') });
  const { width } = (await plot.boundingBox())!;
  await plot.dragTo(plot, { targetPosition: { x: width * 0.34, y: width * 0.58 } });
  await capture('move');
  await pressButton(page, t('anchor.move.save'));
  await page.clock.runFor(130_000);
  await capture('watching');
  await pressButton(page, t('anchor.disarm'));
  await capture('disarm');
  await pressButton(page, t('anchor.disarmQuestion.keep'));

  await setConditions(page, { hasGps: false });
  await page.clock.runFor(20_000);
  await capture('no-gps');
  await page.clock.runFor(45_000);
  await capture('gps-lost');
  await setConditions(page, { hasGps: true, isDragging: true });
  await page.clock.runFor(10_000);
  await capture('dragging');
  await pressButton(page, t('anchor.silence'));
  await page.clock.runFor(12_000);
  await capture('silenced');
  await pressButton(page, t('anchor.alert.hide'));
  await pressButton(page, t('common.back'));
  await capture('map');
});

import type { Page } from '@playwright/test';
import { ROUTES } from '../../dev/simulator/routes';
import {
  advanceSeconds,
  expect,
  getSimulatorEvents,
  openApp,
  setConditions,
  test,
} from './fixtures';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function getSoundEvents(page: Page) {
  return (await getSimulatorEvents(page)).filter((event) => event.startsWith('Alarm sound'));
}

test('a dragging anchor sounds the alarm, and again 61 s after Silence', async ({ page }) => {
  await openApp(page, {
    time: '2027-07-10T21:30:00+02:00',
    simulator: { route: ROUTES.anchorage },
    settings: { hasSeenAnchorChecklist: true },
  });
  await pressButton(page, 'Anchor');
  await pressButton(page, 'Arm');
  await expect(page.getByText('Watching', { exact: true })).toBeVisible();

  await setConditions(page, { isDragging: true });
  await advanceSeconds(page, 15);
  await expect(page.getByRole('alertdialog', { name: 'Anchor dragging' })).toBeVisible();
  await expect.poll(() => getSoundEvents(page)).toEqual(['Alarm sound: on']);

  await pressButton(page, 'Silence');
  await expect(page.getByRole('timer')).toContainText('Sounds again in');
  await advanceSeconds(page, 61);
  await expect
    .poll(() => getSoundEvents(page))
    .toEqual(['Alarm sound: on', 'Alarm sound: off', 'Alarm sound: on']);
});

test('arming is refused with an explanation when location is denied', async ({ page }) => {
  await openApp(page, { simulator: { access: 'denied' } });
  await expect(page.getByText('Location off — tap to enable')).toBeVisible();

  await pressButton(page, 'Anchor');
  await pressButton(page, 'Arm');

  await expect(page.getByRole('dialog', { name: 'Location is off' })).toContainText(
    'The guard cannot be armed without your position.',
  );
});

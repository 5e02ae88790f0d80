import { advanceSeconds, expect, openApp, test } from './fixtures';

test('a new user is warned when the simulated boat enters the shore zone too fast', async ({
  page,
}) => {
  await openApp(page, {
    settings: null,
    simulator: { access: 'undetermined', isPanelHidden: false },
    time: '2027-07-10T10:00:00+02:00',
  });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(page.getByText('25.0 km/h')).toBeVisible();

  await advanceSeconds(page, 35);
  await expect(page.getByText('Slow down')).toBeVisible();

  await page.getByRole('button', { name: 'Simulator' }).click();
  await page.getByRole('radiogroup', { name: 'km/h' }).getByRole('radio', { name: '8' }).click();
  await advanceSeconds(page, 7);
  await expect(page.getByText('Slow down')).toBeHidden();
});

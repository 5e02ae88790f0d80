import { expect, getSimulatorEvents, openApp, test } from './fixtures';

test.use({ viewport: { width: 390, height: 844 } });

test('a skipper finds a port with fuel and calls its crane operator', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Ports' }).click();
  await page.getByRole('checkbox', { name: 'Fuel' }).click();
  await page.getByRole('button', { name: 'Hafen Wollishofen' }).click();
  await page.getByRole('button', { name: 'Call Stämpfli' }).click();

  expect(await getSimulatorEvents(page)).toContain('Dial +41444829944');
});

test('a search in Info leads to a drawn signal and its legal source', async ({ page }) => {
  await openApp(page, { settings: { language: 'de' } });
  await page.getByRole('tab', { name: 'Mehr' }).click();
  await page.getByRole('button', { name: 'Vorschriften, Signale' }).click();
  await page.getByRole('searchbox').fill('starkwind');
  await page.getByRole('button', { name: 'Sturmwarnung' }).click();

  await expect(page.getByRole('img', { name: 'Starkwind. Etwa 40 Blitze' })).toBeVisible();
  await expect(page.getByText('SR 747.201.1')).toBeVisible();
});

import type { Locator, Page } from '@playwright/test';
import { ROUTES } from '../../dev/simulator/routes';
import { expect, openApp, test } from './fixtures';

/** Open water north of the anchored boat, clear of markers and controls. */
const WATER = { x: 150, y: 320 };
const LONG_PRESS_MS = 900;
const ZOOM_DURATION_MS = 500;

async function getScaleLengthM(page: Page): Promise<number> {
  const label = await page.getByRole('img', { name: /^Scale/ }).innerText();
  return parseFloat(label) * (label.includes('km') ? 1000 : 1);
}

/** Opens the map and waits until it has zoomed in on the boat. */
async function openAnchoredMap(page: Page) {
  await openApp(page, { simulator: { route: ROUTES.anchorage } });
  await expect.poll(() => getScaleLengthM(page)).toBeLessThanOrEqual(1000);
  await page.waitForTimeout(ZOOM_DURATION_MS);
}

async function getLeft(locator: Locator): Promise<number> {
  return (await locator.boundingBox())!.x;
}

/** Spreads two fingers around WATER from 40 to `finalGap` points. */
async function pinch(page: Page, finalGap: number) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove', gap: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side) => ({ x: WATER.x + (side * gap) / 2, y: WATER.y })),
    });
  await sendTouch('touchStart', 40);
  for (let gap = 50; gap <= finalGap; gap += 10) await sendTouch('touchMove', gap);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a drag moves the chart with its markers', async ({ page }) => {
  await openAnchoredMap(page);
  const marker = page.getByRole('button', { name: /Ufenau/ }).first();
  const initialLeft = await getLeft(marker);

  await page.mouse.move(WATER.x + 100, WATER.y);
  await page.mouse.down();
  await page.mouse.move(WATER.x, WATER.y, { steps: 20 });

  await expect.poll(async () => initialLeft - (await getLeft(marker))).toBeGreaterThan(80);
});

test('a double tap and a pinch zoom in', async ({ page }) => {
  await openAnchoredMap(page);
  const initialLengthM = await getScaleLengthM(page);

  await page.mouse.dblclick(WATER.x, WATER.y);
  await expect.poll(() => getScaleLengthM(page)).toBeLessThan(initialLengthM);

  await pinch(page, 280);
  await expect.poll(() => getScaleLengthM(page)).toBeLessThanOrEqual(initialLengthM / 5);
});

test('a tap shows the rules and a long press adds a point', async ({ page }) => {
  await openAnchoredMap(page);

  await page.mouse.click(WATER.x, WATER.y);
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();

  await page.mouse.click(WATER.x, 200, { delay: LONG_PRESS_MS });
  await expect(page.getByRole('heading', { name: 'New point' })).toBeVisible();
});

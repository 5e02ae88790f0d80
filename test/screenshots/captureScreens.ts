import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '../../src/shared/i18n/createI18n';
import { findUnlabelledControls } from '../e2e/findUnlabelledControls';
import { expect, openApp, test } from '../e2e/fixtures';
import { emulateFontScale } from './emulateFontScale';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const ANIMATION_DURATION_MS = 700;

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

const VARIANTS = [
  ...Object.entries(VIEWPORTS).flatMap(([device, viewport]) =>
    (['day', 'night'] as const).flatMap((theme) =>
      (['en', 'de'] as const).map((language) => ({
        device,
        viewport,
        theme,
        language,
        fontScale: 1,
      })),
    ),
  ),
  // German has the longer words, so it stands for both languages in the two tightest layouts.
  { device: 'font200', viewport: VIEWPORTS.phone, theme: 'day', language: 'de', fontScale: 2 },
  {
    device: 'rotated',
    viewport: { width: 844, height: 390 },
    theme: 'day',
    language: 'de',
    fontScale: 1,
  },
] as const;

interface Scenario {
  page: Page;
  /** Translates into the language of this run. */
  t: TFunction;
  /** `openApp` in the theme and language of this run. */
  open: (options?: Parameters<typeof openApp>[1]) => Promise<void>;
  /** Saves a screenshot, and checks that every control on it has a role and a label. */
  capture: (stateName: string) => Promise<void>;
}

/** Runs a scenario once per variant; `--grep phone-day-en` selects one. */
export function captureScreens(name: string, runScenario: (scenario: Scenario) => Promise<void>) {
  for (const { device, viewport, theme, language, fontScale } of VARIANTS) {
    const variantName = `${device}-${theme}-${language}`;
    test(`${name} ${variantName}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await runScenario({
        page,
        t: createI18n(language).t,
        open: (options) =>
          openApp(page, { ...options, settings: { theme, language, ...options?.settings } }),
        async capture(stateName) {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          if (fontScale !== 1) {
            await emulateFontScale(page, fontScale);
            await page.waitForTimeout(ANIMATION_DURATION_MS);
          }
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${variantName}/${name}-${stateName}.png`,
          });
          expect.soft(await findUnlabelledControls(page), stateName).toEqual([]);
        },
      });
    });
  }
}

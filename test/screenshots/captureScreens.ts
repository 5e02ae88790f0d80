import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '../../src/shared/i18n/createI18n';
import { openApp, test } from '../e2e/fixtures';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const ANIMATION_DURATION_MS = 700;

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

interface Scenario {
  page: Page;
  /** Translates into the language of this run. */
  t: TFunction;
  /** `openApp` in the theme and language of this run. */
  open: (options?: Parameters<typeof openApp>[1]) => Promise<void>;
  capture: (stateName: string) => Promise<void>;
}

/** Runs a scenario once per viewport, theme and language; `--grep phone-day-en` selects one. */
export function captureScreens(name: string, runScenario: (scenario: Scenario) => Promise<void>) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    for (const theme of ['day', 'night'] as const) {
      for (const language of ['en', 'de'] as const) {
        const variant = `${viewportName}-${theme}-${language}`;
        test(`${name} ${variant}`, async ({ page }) => {
          await page.setViewportSize(viewport);
          await runScenario({
            page,
            t: createI18n(language).t,
            open: (options) =>
              openApp(page, { ...options, settings: { theme, language, ...options?.settings } }),
            async capture(stateName) {
              await page.waitForTimeout(ANIMATION_DURATION_MS);
              await page.screenshot({
                path: `${OUTPUT_DIRECTORY}/${variant}/${name}-${stateName}.png`,
              });
            },
          });
        });
      }
    }
  }
}

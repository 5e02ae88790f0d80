import type { Page } from '@playwright/test';

/** Returns the HTML of each visible control that lacks a role or a name for screen readers. */
export function findUnlabelledControls(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('body :is([tabindex="0"], button, a, input, textarea)')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      // A Modal's focus trap is no control.
      .filter((element) => element.getAttribute('role') !== 'presentation')
      .filter((element) => {
        const hasRole = element.hasAttribute('role') || element.tagName !== 'DIV';
        // Icons are characters of the private use planes.
        const text = element.textContent.replace(/\p{Private_Use}/gu, '').trim();
        return !hasRole || !(element.getAttribute('aria-label') || text);
      })
      .map((element) => element.outerHTML.slice(0, 300)),
  );
}

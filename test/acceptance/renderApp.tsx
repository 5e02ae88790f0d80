import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createStores } from '../../src/createStores';
import type { ContentBundle } from '../../src/features/content/core';
import type { Settings } from '../../src/features/settings/core';
import type { Fix } from '../../src/shared/services/location';
import { shippedContent } from '../../src/shippedContent';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { emitFix } from '../fakes/fixes';

const ANIMATION_DURATION_MS = 500;

interface RenderOptions {
  /** Pass the services of an earlier render to restart the app on the same storage. */
  services?: FakeServices;
  /** Applied on top of a completed first launch. */
  settings?: Partial<Settings>;
  /** Replaces collections of the shipped bundle. */
  bundle?: Partial<ContentBundle>;
}

/** Mounts the whole app with its real stores and the shipped content on fake services. */
export async function renderApp({
  services = createFakeServices(),
  settings,
  bundle,
}: RenderOptions = {}) {
  const content = { ...shippedContent, bundle: { ...shippedContent.bundle, ...bundle } };
  const stores = createStores(services, content);
  await stores.settings
    .getState()
    .update({ hasAcceptedDisclaimer: true, hasSeenPackOffer: true, ...settings });

  render(<App services={services} stores={stores} />);
  await flushEffects();

  /** Delivers `count` fixes, one a second. */
  async function sendFixes(count: number, overrides: Partial<Fix> = {}) {
    for (let fixIndex = 0; fixIndex < count; fixIndex++) {
      await act(async () => emitFix(services, overrides));
    }
  }

  return { services, stores, sendFixes };
}

/** Settles pending promises and the libraries' animations. The app's own clock stands still. */
export async function flushEffects() {
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushEffects();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** The role of a tab differs between the platforms, so it is found by its label. */
export async function pressTab(name: string) {
  fireEvent.press(await screen.findByLabelText(name));
  await flushEffects();
}

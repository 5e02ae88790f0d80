import { act, fireEvent, screen } from '@testing-library/react-native';
import { MapControls } from '../../src/features/map/components/MapControls';
import { getDestination } from '../../src/shared/geo/measure';
import { createServicesWithAccess } from '../fakes/fakeServices';
import { OPEN_WATER } from '../fakes/fixes';
import { flushEffects, pressButton, pressByRole, renderApp } from './renderApp';

const LOCATION_OFF = 'Location off — tap to enable';

async function setForeground(services, isForeground) {
  await act(async () => services.appState.setForeground(isForeground));
}

describe('speed bar', () => {
  it('shows 5 m/s as 9.7 kn and 18.0 km/h (acceptance check 4)', async () => {
    const { sendFixes } = await renderApp();

    await sendFixes(1, { speedMps: 5 });

    expect(screen.getByText('9.7 kn')).toBeOnTheScreen();
    expect(screen.getByText('18.0 km/h')).toBeOnTheScreen();
  });

  it('shows no speed and a stale dot after 15 s without a fix', async () => {
    const { services, sendFixes } = await renderApp();
    await sendFixes(1, { speedMps: 5 });

    await act(async () => services.clock.advance(15_000));

    expect(screen.getByText('– km/h')).toBeOnTheScreen();
    expect(services.map.getProps().vessel.isStale).toBe(true);
  });
});

describe('location access', () => {
  it('shows the chip and no dot when access is denied (acceptance check 10)', async () => {
    const { services } = await renderApp({ services: createServicesWithAccess('denied') });

    expect(screen.getByRole('button', { name: LOCATION_OFF })).toBeOnTheScreen();
    expect(services.map.getProps().vessel).toBeNull();
  });

  it('asks again when the chip is tapped', async () => {
    await renderApp({ services: createServicesWithAccess('denied') });

    await pressButton(LOCATION_OFF);

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  it('leads to the app settings when access is blocked', async () => {
    const { services } = await renderApp({ services: createServicesWithAccess('blocked') });

    await pressButton(LOCATION_OFF);
    await pressButton('Open settings');

    expect(services.links.openedSettingsCount).toBe(1);
  });

  it('leads to the location settings when services are off', async () => {
    const { services } = await renderApp({ services: createServicesWithAccess('servicesOff') });

    await pressButton(LOCATION_OFF);
    await pressButton('Open settings');

    expect(services.location.openedSettingsCount).toBe(1);
  });

  it('removes the chip when the user returns from the settings with access', async () => {
    const { services } = await renderApp({ services: createServicesWithAccess('blocked') });
    await setForeground(services, false);

    services.location.access = 'granted';
    await setForeground(services, true);

    expect(screen.queryByText(LOCATION_OFF)).toBeNull();
  });
});

describe('follow mode', () => {
  const NEXT_POSITION = getDestination(OPEN_WATER, 5, 90);

  it('centres on each fix', async () => {
    const { services, sendFixes } = await renderApp();

    await sendFixes(1);
    await sendFixes(1, NEXT_POSITION);

    expect(services.map.cameraMoves.at(-1)).toEqual({ center: NEXT_POSITION });
  });

  it('zooms in on the first fix on the water', async () => {
    const { services, sendFixes } = await renderApp();

    await sendFixes(1);

    expect(services.map.cameraMoves).toEqual([{ center: OPEN_WATER, zoom: 14 }]);
  });

  it('keeps the overview for a user who is far inland', async () => {
    const { services, sendFixes } = await renderApp();
    const inlandPosition = { lat: 47.3, lon: 8.8 };

    await sendFixes(1, inlandPosition);

    expect(services.map.cameraMoves).toEqual([{ center: inlandPosition }]);
  });

  it('ends with a pan', async () => {
    const { services, sendFixes } = await renderApp();
    await sendFixes(1);

    act(() => services.map.getProps().onPanStart());
    await sendFixes(1, NEXT_POSITION);

    expect(services.map.cameraMoves.at(-1).center).toEqual(OPEN_WATER);
  });

  it('resumes with "Centre"', async () => {
    const { services, sendFixes } = await renderApp();
    act(() => services.map.getProps().onPanStart());
    await sendFixes(1, NEXT_POSITION);

    await pressButton('Centre');

    expect(services.map.cameraMoves.at(-1).center).toEqual(NEXT_POSITION);
  });

  it.each([
    [5, 1],
    [0, 0],
  ])('at %d m/s holds %d keep-awake tags', async (speedMps, expectedTagCount) => {
    const { services, sendFixes } = await renderApp();

    await sendFixes(1, { speedMps });

    expect(services.keepAwake.enabledTags.size).toBe(expectedTagCount);
  });

  it('stays on the lakes and says so when the user is outside the chart', async () => {
    const { services, sendFixes } = await renderApp();

    await sendFixes(1, { lat: 46.5, lon: 6.6 });

    expect(screen.getByText('You are outside this chart')).toBeOnTheScreen();
    expect(services.map.cameraMoves).toEqual([]);
  });
});

it('re-renders neither the screen nor its zones and markers for 60 fixes', async () => {
  const { services, sendFixes } = await renderApp();
  await sendFixes(1, { speedMps: 2 });
  const { polygons, polylines, markers } = services.map.getProps();
  const controlsProps = screen.UNSAFE_getByType(MapControls).props;

  for (let fixIndex = 1; fixIndex <= 60; fixIndex++) {
    await sendFixes(1, { ...getDestination(OPEN_WATER, fixIndex * 2, 90), speedMps: 2 });
  }

  // React creates a new props object for MapControls whenever MapScreen renders.
  expect(screen.UNSAFE_getByType(MapControls).props).toBe(controlsProps);
  expect(services.map.getProps().polygons).toBe(polygons);
  expect(services.map.getProps().polylines).toBe(polylines);
  expect(services.map.getProps().markers).toBe(markers);
});

it('hides the ports when their layer is switched off', async () => {
  const { services } = await renderApp();

  await pressButton('Layers and legend');
  await pressByRole('switch', /Ports/);

  expect(services.map.getProps().markers.filter(({ kind }) => kind === 'port')).toEqual([]);
});

it('centres on a place that the search found', async () => {
  const { services } = await renderApp();
  await pressButton('Search');

  fireEvent.changeText(screen.getByRole('searchbox'), 'hafen waedenswil');
  await flushEffects();
  await pressButton(/Hafen Wädenswil/);

  expect(services.map.cameraMoves.at(-1).center).toEqual({ lat: 47.22829, lon: 8.6765 });
});

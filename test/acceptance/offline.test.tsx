import { act, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { dayChartColors } from '../../src/shared/design/chartColors';
import { getDestination } from '../../src/shared/geo/measure';
import { toMps } from '../../src/shared/geo/units';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { OPEN_WATER } from '../fakes/fixes';
import { createTestPack, createTestTiles, getPackFiles } from '../fakes/hostedContent';
import { createDeparture, createTimetable } from '../fakes/timetable';
import { pressButton, pressTab, renderApp } from './renderApp';
import { tourGuide } from './tourGuide';

const PACK = createTestPack();
const DOWNLOAD_LABEL = 'Download (0.2 MB)';
/** Replaces the shipped timetable, which may not cover the fake clock's date after an import. */
const TIMETABLE = createTimetable([createDeparture()]);
const OUTER_SHORE_ZONE = { lat: 47.232, lon: 8.7745 };

function createServicesWithPack() {
  const services = createFakeServices();
  services.contentClient.hostedFiles = getPackFiles(PACK);
  return services;
}

async function openSettings() {
  await pressTab('More');
  await pressButton(/^Settings/);
}

async function renderSettings(services = createServicesWithPack()) {
  await renderApp({ services });
  await openSettings();
  return services;
}

describe('settings', () => {
  it('shows the size and the time of a downloaded pack', async () => {
    await renderSettings();

    await pressButton(DOWNLOAD_LABEL);

    expect(screen.getByText('0.2 MB · Last updated 11 January 2027, 09:41')).toBeOnTheScreen();
  });

  it('shows the progress until the download is cancelled', async () => {
    const services = await renderSettings();
    services.contentClient.isStalled = true;

    await pressButton(DOWNLOAD_LABEL);
    expect(screen.getByText('Downloading … 50 %')).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: DOWNLOAD_LABEL })).toBeOnTheScreen();
  });

  it('says that the old pack stays when its update meets a full disk', async () => {
    const services = await renderSettings();
    await pressButton(DOWNLOAD_LABEL);
    services.contentClient.hostedFiles = getPackFiles(createTestPack(createTestTiles(2, 30)));
    services.fileStore.remainingWriteCount = 0;

    await pressButton('Check for updates');
    await pressButton('Update (0.3 MB)');

    expect(screen.getByText(/Free up some storage.*current pack stays in use/)).toBeOnTheScreen();
  });

  it('deletes the pack after a confirmation', async () => {
    const services = await renderSettings();
    await pressButton(DOWNLOAD_LABEL);

    await pressButton('Delete offline pack');
    await pressButton('Delete');

    expect(screen.getByText('Not downloaded · 0.2 MB')).toBeOnTheScreen();
    expect(services.fileStore.files.size).toBe(0);
  });

  it('offers a retry when the host does not answer', async () => {
    const services = await renderSettings(createFakeServices());
    services.contentClient.hostedFiles = getPackFiles(PACK);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: DOWNLOAD_LABEL })).toBeOnTheScreen();
  });

  it('offers no download in a build without a content URL', async () => {
    await renderSettings({ ...createFakeServices(), contentClient: null });

    expect(screen.getByText('Works without reception')).toBeOnTheScreen();
    expect(screen.queryByText('Offline pack')).toBeNull();
  });
});

describe('offer on the map', () => {
  const settings = { hasSeenPackOffer: false };

  it('installs the pack', async () => {
    await renderApp({ services: createServicesWithPack(), settings });

    await pressButton(DOWNLOAD_LABEL);

    expect(screen.getByText('The chart is saved')).toBeOnTheScreen();
  });

  it('is not made again after "Not now"', async () => {
    const { stores } = await renderApp({ services: createServicesWithPack(), settings });

    await pressButton('Not now');

    expect(screen.queryByText('Take the chart offline')).toBeNull();
    expect(stores.settings.getState().settings.hasSeenPackOffer).toBe(true);
  });

  it('is withheld while offline', async () => {
    const { services } = await renderApp({ services: createServicesWithPack(), settings });

    await act(async () => services.network.setOnline(false));

    expect(screen.queryByText('Take the chart offline')).toBeNull();
  });
});

describe('acceptance check 8: with the pack, after a restart in airplane mode', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderSettings();
    await pressButton(DOWNLOAD_LABEL);
    screen.unmount();
    services.network.setOnline(false);
    services.gaugeSource.isFailing = true;
    services.clock.advance(60 * 60 * 1000);
    await renderApp({ services, bundle: TIMETABLE });
  });

  it('loads Map with the tiles, Ports and Ship Stations', async () => {
    expect(services.map.getProps().tileOverlay?.urlTemplate).toMatch(/^file:.*\{z\}\/\{x\}\/\{y\}/);
    await pressTab('Ports');
    expect(screen.getByText(/^\d+ ports$/)).toBeOnTheScreen();
    await pressTab('Ships');
    expect(screen.getAllByRole('button', { name: /\d\d:\d\d/ })).not.toEqual([]);
  });

  it('shows the cached conditions with their time and the offline badge', async () => {
    await pressTab('Lake');

    expect(screen.getByText(/405\.82/)).toBeOnTheScreen();
    expect(screen.getByText('Zürich · measured 09:41')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});

describe('a fresh install that has never been online', () => {
  function renderOffline() {
    // Google draws nothing before its first connection, so it never reports a loaded map.
    const services = { ...createFakeServices(), ProviderMap: () => null };
    services.network.setOnline(false);
    services.gaugeSource.isFailing = true;
    return renderApp({ services, settings: { hasSeenAnchorChecklist: true }, bundle: TIMETABLE });
  }

  it('draws the built-in chart with its zones', async () => {
    await renderOffline();

    const fills = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill);
    expect(fills).toEqual(
      expect.arrayContaining([dayChartColors.water, dayChartColors.speedZoneOuterFill]),
    );
  });

  it('warns in a shore zone', async () => {
    const { sendFixes } = await renderOffline();

    await sendFixes(7, { ...OUTER_SHORE_ZONE, speedMps: toMps(15) });

    expect(screen.getByText('Slow down')).toBeOnTheScreen();
  });

  it('sounds the anchor alarm', async () => {
    const { services, sendFixes } = await renderOffline();
    await pressButton('Anchor');
    await sendFixes(1);
    await pressButton('Arm');

    await sendFixes(3, getDestination(OPEN_WATER, 40, 90));

    expect(services.alarmPlayer.isSounding).toBe(true);
  });

  it('shows the whole guide', async () => {
    await renderOffline();

    await tourGuide();

    expect(screen.getByText(/Updates once you are online/)).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { createNativeGuideServices } from '../../src/native/guide/createNativeGuideServices';
import { createNetworkMonitor } from '../../src/native/networkMonitor';
import { createNativeOfflineServices } from '../../src/native/offline/createNativeOfflineServices';
import { toMps } from '../../src/shared/geo/units';
import { createFakeServices } from '../fakes/fakeServices';
import { createTestPack, getPackFiles } from '../fakes/hostedContent';
import { createPoints, createServicesWithPoints } from '../fakes/points';
import { createDeparture, createTimetable } from '../fakes/timetable';
import { pressButton, pressByRole, pressTab, renderApp } from './renderApp';
import { tourGuide } from './tourGuide';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo/fetch', () => ({ fetch: (...parameters) => globalThis.fetch(...parameters) }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { contentUrl: 'https://content.example' } },
}));

const OUTER_SHORE_ZONE = { lat: 47.2345, lon: 8.7745 };

function renderWithPoint() {
  return renderApp({ services: createServicesWithPoints(createPoints(1)) });
}

async function openDeleteAllDialog() {
  await pressTab('More');
  await pressButton(/^Settings/);
  await pressButton(/Delete all my data/);
}

describe('Delete all my data', () => {
  async function renderWithRunningWatch() {
    const app = await renderWithPoint();
    await app.sendFixes(1);
    await act(() => app.stores.anchor.getState().arm(30));
    return app;
  }

  it('names a running watch in its confirmation', async () => {
    await renderWithRunningWatch();

    await openDeleteAllDialog();

    expect(screen.getByText(/An anchor watch is running/)).toBeOnTheScreen();
  });

  it('stops the watch and removes every record of the user', async () => {
    const { services, stores } = await renderWithRunningWatch();
    await openDeleteAllDialog();

    await pressButton('Delete everything');

    const remainingKeys = [...services.storage.rows.keys()];
    expect(remainingKeys.filter((key) => /point|settings|anchor/i.test(key))).toEqual([]);
    expect(stores.anchor.getState().isWatching).toBe(false);
  });

  it('shows a failure', async () => {
    const { services } = await renderWithPoint();
    await openDeleteAllDialog();
    services.storage.isWriteFailing = true;

    await pressButton('Delete everything');

    expect(screen.getByText('Not everything was deleted')).toBeOnTheScreen();
  });
});

it('switches to the built-in chart from the privacy screen', async () => {
  const { stores } = await renderApp();
  await pressTab('More');
  await pressButton(/^Privacy/);

  await pressByRole('switch', /Use the built-in chart/);

  expect(stores.settings.getState().settings.baseMap).toBe('outline');
});

describe('a full run on the production network adapters', () => {
  const originalGlobals = {
    fetch,
    XMLHttpRequest: globalThis.XMLHttpRequest,
    WebSocket: globalThis.WebSocket,
  };
  afterEach(() => Object.assign(globalThis, originalGlobals));

  /** Replaces every JavaScript way to the network. Nothing leaves the process. */
  function recordRequests() {
    const requests: { url: string; options?: RequestInit }[] = [];
    const hostedFiles = getPackFiles(createTestPack());
    Object.assign(globalThis, {
      async fetch(url: string, options: RequestInit) {
        requests.push({ url, options });
        const file = hostedFiles.get(new URL(url).pathname.slice(1));
        return file ? new Response(file) : new Response('', { status: 404 });
      },
      XMLHttpRequest: jest.fn(() => ({ open: (_method, url) => requests.push({ url }) })),
      WebSocket: jest.fn((url) => requests.push({ url })),
    });
    return requests;
  }

  it('contacts only the content host and BAFU, without a position or cookies', async () => {
    const requests = recordRequests();
    // Only NetInfo's native side is replaced, so its reachability polling would be recorded.
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
    const { sendFixes } = await renderApp({
      services: {
        ...createFakeServices(),
        contentClient: createNativeOfflineServices().contentClient,
        gaugeSource: createNativeGuideServices().gaugeSource,
        network: createNetworkMonitor(),
      },
      settings: { hasSeenAnchorChecklist: true },
      bundle: createTimetable([createDeparture()]),
    });

    await sendFixes(7, { ...OUTER_SHORE_ZONE, speedMps: toMps(15) });
    await pressButton('Anchor');
    await pressButton('Arm');
    await pressButton('Back');
    await tourGuide();
    await pressButton(/^Download/);

    expect(screen.getByText('Ready for offline use')).toBeOnTheScreen();
    expect(new Set(requests.map(({ url }) => new URL(url).host))).toEqual(
      new Set(['content.example', 'lindas.admin.ch', 'data.bafu.admin.ch']),
    );
    expect(new Set(requests.map(({ options }) => options?.credentials))).toEqual(new Set(['omit']));
    expect(JSON.stringify(requests)).not.toMatch(/47\.2|8\.77/);
  });
});

import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { LatLon } from '../../src/shared/geo/coordinates';
import { toMps } from '../../src/shared/geo/units';
import type { FakeServices } from '../fakes/fakeServices';
import { OPEN_WATER } from '../fakes/fixes';
import { createExclusion, createKiteBan, createZone } from '../fakes/zoneContent';
import { flushEffects, pressButton, renderApp } from './renderApp';

// Positions on the shipped chart.
const OUTER_SHORE_ZONE = { lat: 47.232, lon: 8.7745 };
const INNER_SHORE_ZONE = { lat: 47.2336, lon: 8.7745 };
const SOUTH_OF_SHORE_ZONE = { lat: 47.23, lon: 8.7745 };
const ST_GALLEN_KITE_BAN = { lat: 47.2105, lon: 8.835 };
const FRAUENWINKEL_RESERVE = { lat: 47.2077, lon: 8.784 };
const LINTH_CANAL = { lat: 47.13115, lon: 9.08624 };

/** One fix a second spans 6 s with 7 fixes. */
const SIX_SECONDS_FIX_COUNT = 7;

async function tapMap(services: FakeServices, position: LatLon) {
  act(() => services.map.getProps().onPress?.(position));
  await flushEffects();
}

describe('acceptance check 5: speed warning', () => {
  async function exceedLimit() {
    const app = await renderApp();
    await app.sendFixes(SIX_SECONDS_FIX_COUNT, { ...OUTER_SHORE_ZONE, speedMps: toMps(15) });
    return app;
  }

  it('shows the banner after 6 s at 15 km/h in a 10 km/h shore zone', async () => {
    await exceedLimit();

    expect(screen.getByRole('alert')).toHaveTextContent('Slow downOuter shore zone: 10 km/h');
  });

  it('clears the banner after 6 s at 8 km/h', async () => {
    const { sendFixes } = await exceedLimit();

    await sendFixes(SIX_SECONDS_FIX_COUNT, { ...OUTER_SHORE_ZONE, speedMps: toMps(8) });

    expect(screen.queryByText('Slow down')).toBeNull();
  });

  it('announces the banner to screen readers once', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    const { sendFixes } = await exceedLimit();

    await sendFixes(3, { ...OUTER_SHORE_ZONE, speedMps: toMps(16) });

    expect(announce.mock.calls).toEqual([['Slow down. Outer shore zone: 10 km/h']]);
  });
});

describe('acceptance check 9: sport ban', () => {
  it('shows the banner on entering a kite ban with the kite profile', async () => {
    const { sendFixes } = await renderApp({ settings: { sport: 'kite' } });

    await sendFixes(1, ST_GALLEN_KITE_BAN);

    expect(screen.getByRole('alert')).toHaveTextContent('No kitesurfing hereSt. Gallen waters');
  });

  it('shows no banner without a profile', async () => {
    const { sendFixes } = await renderApp({ settings: { sport: 'none' } });

    await sendFixes(1, ST_GALLEN_KITE_BAN);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('banners', () => {
  it("stack as exclusion, speed, sport, for zones with the specification's fields only", async () => {
    const zones = [createKiteBan(), createZone(), createExclusion()];
    const { sendFixes } = await renderApp({ bundle: { zones }, settings: { sport: 'kite' } });

    await sendFixes(SIX_SECONDS_FIX_COUNT, { speedMps: toMps(15) });

    const titles = screen.getAllByText(/^(Leave the|Slow down|No kitesurfing)/);
    expect(titles.map((title) => title.props.children)).toEqual([
      'Leave the exclusion zone',
      'Slow down',
      'No kitesurfing here',
    ]);
  });

  it('point to the buoys in an approximate exclusion zone', async () => {
    const { sendFixes } = await renderApp();

    await sendFixes(1, FRAUENWINKEL_RESERVE);

    expect(screen.getByRole('alert')).toHaveTextContent(/Yellow buoys mark the real limit/);
  });

  it('let the user dismiss the notice of the canal', async () => {
    const { sendFixes } = await renderApp();
    await sendFixes(1, LINTH_CANAL);

    await pressButton('Dismiss notice');

    expect(screen.queryByText(/Motorboats need a permit/)).toBeNull();
  });
});

describe('chips', () => {
  it('announce a limit ahead', async () => {
    const { sendFixes } = await renderApp();

    await sendFixes(1, { ...SOUTH_OF_SHORE_ZONE, speedMps: toMps(50), courseDeg: 0 });

    expect(screen.getByText('10 km/h zone ahead')).toBeOnTheScreen();
  });

  it('open the rules of the inner shore zone', async () => {
    const { sendFixes } = await renderApp();
    await sendFixes(1, INNER_SHORE_ZONE);

    await pressButton(/^Shortest route only/);

    expect(screen.getByRole('heading', { name: 'Inner shore zone' })).toBeOnTheScreen();
  });
});

describe('rules at a tapped spot', () => {
  it('give the source, who is bound and the accuracy of a shore zone', async () => {
    const { services } = await renderApp();

    await tapMap(services, OUTER_SHORE_ZONE);

    expect(screen.getByText(/^Source: Binnenschifffahrtsverordnung/)).toBeOnTheScreen();
    expect(screen.getByText(/^Speed limits bind motor vessels/)).toBeOnTheScreen();
    expect(screen.getByText(/shoreline that is accurate to about \d+ m/)).toBeOnTheScreen();
  });

  it('warn of uncharted bans where no zone is charted', async () => {
    const { services } = await renderApp();

    await tapMap(services, OPEN_WATER);

    expect(screen.getByText('No zone charted here')).toBeOnTheScreen();
    expect(screen.getByText(/are not all charted/)).toBeOnTheScreen();
  });

  it('lead to the regulations where no zone is charted', async () => {
    const { services } = await renderApp();
    await tapMap(services, OPEN_WATER);

    await pressButton('Read the regulations');

    expect(screen.getByRole('heading', { name: 'Regulations' })).toBeOnTheScreen();
  });

  it("give a temporary zone's dates", async () => {
    const zones = [createExclusion({ validFrom: '2027-01-10', validTo: '2027-01-12' })];
    const { services } = await renderApp({ bundle: { zones } });

    await tapMap(services, OPEN_WATER);

    expect(screen.getByText('Applies from 10 January 2027 to 12 January 2027')).toBeOnTheScreen();
  });
});

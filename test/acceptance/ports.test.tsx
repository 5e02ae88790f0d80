import { fireEvent, screen } from '@testing-library/react-native';
import type { Port } from '../../src/features/content/core';
import { shippedContent } from '../../src/shippedContent';
import { flushEffects, pressButton, pressByRole, pressTab, renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

const { bundle } = shippedContent;

/** Has only the fields of the specification. */
const MINIMAL_PORT: Port = {
  id: 'minimal',
  name: 'Minimal port',
  lake: 'walen',
  lat: 47.12,
  lon: 9.2,
  infrastructure: ['shower'],
  moorings: 120,
  guestBerths: 0,
  contactIds: [],
};

function selectPorts(...portIds: string[]): RenderOptions {
  return { bundle: { ports: bundle.ports.filter(({ id }) => portIds.includes(id)) } };
}

async function openPorts(options: RenderOptions) {
  const app = await renderApp(options);
  await pressTab('Ports');
  return app;
}

function listPortListTexts() {
  return screen
    .getAllByText(/^(Confirmed|Not known) · |^(Hafen|Yachtwerft|Minimal) /)
    .map((element) => element.props.children);
}

describe('Ports', () => {
  it('lists ports with an unknown facility after those with a confirmed one', async () => {
    await openPorts(selectPorts('baech', 'horgen-faul'));

    await pressByRole('checkbox', 'Fuel');

    expect(listPortListTexts().slice(0, 4)).toEqual([
      'Confirmed · 1',
      'Yachtwerft Faul',
      'Not known · 1',
      'Hafen Bäch',
    ]);
  });

  it('lists the nearest port first', async () => {
    const { sendFixes } = await openPorts(selectPorts('baech', 'weesen'));

    await sendFixes(1, { lat: 47.128, lon: 9.12 });

    expect(listPortListTexts()[0]).toBe('Hafen Weesen');
  });

  it('filters by lake', async () => {
    await openPorts(selectPorts('baech', 'weesen'));

    await pressByRole('radio', 'Lake Walen');

    expect(new Set(listPortListTexts())).toEqual(new Set(['Hafen Weesen']));
  });

  it('finds a port by its municipality', async () => {
    await openPorts(selectPorts('baech', 'uerikon'));

    fireEvent.changeText(screen.getByLabelText('Search by name or place'), 'staefa');
    await flushEffects();

    expect(new Set(listPortListTexts())).toEqual(new Set(['Hafen Uerikon']));
  });

  it('shows an unknown count as not known', async () => {
    await openPorts(selectPorts('baech'));

    await pressButton(/Hafen Bäch/);

    expect(screen.getByLabelText('Moorings: Not known')).toBeOnTheScreen();
  });

  it('confirms guest berths whose count is not known', async () => {
    await openPorts(selectPorts('zuerich-enge'));

    await pressButton(/Hafen Enge/);

    expect(screen.getByLabelText('Guest berths, count not known: Yes')).toBeOnTheScreen();
  });

  it('dials the canton for a port without a contact of its own', async () => {
    const { services } = await openPorts(selectPorts('baech'));
    await pressButton(/Hafen Bäch/);

    await pressButton('Call Schwyz navigation office');

    expect(services.links.dialledNumbers).toEqual(['+41418192171']);
  });

  it('calls the berths of a restaurant restaurant berths', async () => {
    await openPorts(selectPorts('thalwil-farbsteig'));

    await pressButton(/Farbsteig/);

    expect(screen.getByLabelText('Restaurant berths: 6')).toBeOnTheScreen();
  });

  it('shows a port that has only the fields of the specification', async () => {
    await openPorts({ bundle: { ports: [MINIMAL_PORT] } });

    await pressButton(/Minimal port/);

    expect(screen.getByLabelText('Guest berths: 0')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show contacts' })).toBeOnTheScreen();
  });
});

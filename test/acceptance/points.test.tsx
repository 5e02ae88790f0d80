import { act, fireEvent, screen } from '@testing-library/react-native';
import type { UserPoint } from '../../src/features/points/core';
import { getDestination } from '../../src/shared/geo/measure';
import type { FakeServices } from '../fakes/fakeServices';
import { OPEN_WATER } from '../fakes/fixes';
import { createPoint, createServicesWithPoints } from '../fakes/points';
import { setWindowSize } from '../setWindowSize';
import { flushEffects, pressButton, pressByRole, renderApp } from './renderApp';

const EMPTY_STATE = 'No points yet — long-press the map to add one.';

const nearPoint = createPoint(0, {
  name: 'Near bay',
  note: 'Sand',
  ...getDestination(OPEN_WATER, 500, 90),
});
const farPoint = createPoint(1, { name: 'Far bay', ...getDestination(OPEN_WATER, 3000, 90) });

function renderWithPoints(...points: UserPoint[]) {
  return renderApp({ services: createServicesWithPoints(points) });
}

async function openEditorByLongPress(position = OPEN_WATER) {
  const app = await renderApp();
  await act(async () => app.services.map.getProps().onLongPress(position));
  await flushEffects();
  return app;
}

async function openEditorOf(point: UserPoint) {
  const app = await renderWithPoints(point);
  await act(async () => app.services.map.getProps().onMarkerPress(`point:${point.id}`));
  await pressButton('Edit');
  return app;
}

function typeName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

function getPinLabels({ map }: FakeServices) {
  const pins = map.getProps().markers.filter(({ id }) => id.startsWith('point:'));
  return pins.map(({ label }) => label);
}

function getListedNames() {
  return screen.getAllByText(/ bay$/).map((text) => text.props.children);
}

describe('Point Editor', () => {
  it('adds a point to the map and the list (acceptance check 1)', async () => {
    const { services } = await openEditorByLongPress();

    typeName('Swim stop');
    await pressButton('Save');

    expect(getPinLabels(services)).toEqual(['Swim stop']);
    await pressButton('My Points');
    expect(screen.getAllByRole('button', { name: /Swim stop/ })).toHaveLength(1);
  });

  it('refuses a name of spaces (acceptance check 2)', async () => {
    const { stores } = await openEditorByLongPress();

    typeName('   ');
    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(stores.points.getState().points).toEqual([]);
  });

  it('deletes a point after a confirmation (acceptance check 3)', async () => {
    const { services } = await openEditorOf(nearPoint);

    await pressButton('Delete');
    await pressButton('Delete point');

    expect(getPinLabels(services)).toEqual([]);
    await pressButton('My Points');
    expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
  });

  it('makes one point of a double tap on Save', async () => {
    const { stores } = await openEditorByLongPress();
    typeName('Swim stop');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    // Within one `act`, the second tap lands before the button is disabled.
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushEffects();

    expect(stores.points.getState().points).toHaveLength(1);
  });

  it('keeps the text when the write fails', async () => {
    const { services } = await openEditorByLongPress();
    services.storage.isWriteFailing = true;

    typeName('Swim stop');
    await pressButton('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Swim stop');
  });

  it('saves the chosen category and the dragged position', async () => {
    const { services, stores } = await openEditorOf(nearPoint);
    const { markers, onMarkerDragEnd } = services.map.getProps();

    await pressByRole('radio', 'Hazard');
    await act(async () => onMarkerDragEnd(markers[0].id, { lat: 47.23, lon: 8.71 }));
    await pressButton('Save');

    expect(stores.points.getState().points).toMatchObject([
      { id: nearPoint.id, category: 'hazard', lat: 47.23, lon: 8.71 },
    ]);
  });

  it('refuses a position outside the coverage box in words', async () => {
    const { stores } = await openEditorByLongPress({ lat: 47.5, lon: 8.7 });

    typeName('Too far');
    await pressButton('Save');

    expect(screen.getByText(/This position is outside the chart/)).toBeOnTheScreen();
    expect(stores.points.getState().points).toEqual([]);
  });

  it('asks before it discards changes', async () => {
    await openEditorByLongPress();
    typeName('Swim stop');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Swim stop');
  });
});

describe('My Points', () => {
  it('lists the nearest point first', async () => {
    const { sendFixes } = await renderWithPoints(nearPoint, farPoint);
    await sendFixes(1);

    await pressButton('My Points');

    expect(getListedNames()).toEqual(['Near bay', 'Far bay']);
  });

  it('keeps the order by date when the first fix arrives, until the user sorts', async () => {
    const { sendFixes } = await renderWithPoints(nearPoint, farPoint);
    await pressButton('My Points');

    await sendFixes(1);
    expect(getListedNames()).toEqual(['Far bay', 'Near bay']);

    await pressButton('Sort from here');
    expect(getListedNames()).toEqual(['Near bay', 'Far bay']);
  });

  it('finds a point by its note', async () => {
    await renderWithPoints(nearPoint, farPoint);
    await pressButton('My Points');

    fireEvent.changeText(screen.getByLabelText('Search names and notes'), 'sand');

    expect(getListedNames()).toEqual(['Near bay']);
  });

  it('centres the map on a tapped point and shows its distance and bearing', async () => {
    const { services, sendFixes } = await renderWithPoints(nearPoint);
    await sendFixes(1);
    await pressButton('My Points');

    await pressButton(/Near bay/);

    expect(services.map.cameraMoves.at(-1).center).toMatchObject({ lon: nearPoint.lon });
    expect(screen.getByLabelText('Distance: 500 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('True bearing: 090° E')).toBeOnTheScreen();
  });

  it('shows a tapped point beside the list on a tablet', async () => {
    setWindowSize(1180, 820);
    await renderWithPoints(nearPoint);
    await pressButton('My Points');

    await pressButton(/Near bay/);

    expect(screen.getByRole('heading', { name: 'Near bay' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Search names and notes')).toBeOnTheScreen();
  });

  it('saves the position of the moment of the tap, although the boat moves on', async () => {
    const { stores, sendFixes } = await renderApp();
    await sendFixes(1);
    await pressButton('My Points');

    await pressButton('Save my position');
    await sendFixes(1, getDestination(OPEN_WATER, 20, 0));
    typeName('Here');
    await pressButton('Save');

    expect(stores.points.getState().points).toMatchObject([OPEN_WATER]);
  });

  it('does not save a stale position', async () => {
    const { services, sendFixes } = await renderApp();
    await sendFixes(1);
    await pressButton('My Points');
    await act(async () => services.clock.advance(15_000));

    await pressButton('Save my position');

    expect(screen.getByText('No position yet')).toBeOnTheScreen();
  });

  it('reports an unreadable record', async () => {
    const services = createServicesWithPoints([nearPoint]);
    services.storage.rows.set('point:damaged', '{');
    await renderApp({ services });

    await pressButton('My Points');

    expect(screen.getByText(/1 saved point cannot be read/)).toBeOnTheScreen();
  });

  it('names what an import skipped, and why', async () => {
    const { services } = await renderApp();
    services.gpxExchange.setNextFile('<gpx><wpt lat="46" lon="6"><name>Léman</name></wpt></gpx>');
    await pressButton('My Points');

    await pressButton('GPX');
    await pressButton('Import a GPX file');

    expect(screen.getByTestId('dialog')).toHaveTextContent(/outside the chart \(1\)Léman/);
  });
});

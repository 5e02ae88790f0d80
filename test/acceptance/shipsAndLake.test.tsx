import { act, screen } from '@testing-library/react-native';
import type { Timetable } from '../../src/features/content/core';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { createDeparture, createTimetable } from '../fakes/timetable';
import { flushEffects, pressButton, pressByRole, pressTab, renderApp } from './renderApp';

const HOUR_MS = 3_600_000;

async function openStation(bundle: Timetable, startTime?: string) {
  const { services } = await renderApp({ bundle, services: createFakeServices(startTime) });
  await pressTab('Ships');
  await pressButton(/Wädenswil/);
  return services;
}

async function pickDate(services: FakeServices, date: string) {
  await pressButton(/Choose a date/);
  await act(async () => services.datePicker.props?.onSelect(date));
}

async function openLakeTab(services = createFakeServices()) {
  await renderApp({ services });
  await pressTab('Lake');
  return services;
}

describe('Ship Stations', () => {
  it('acceptance check 11: leaves out a summer-only departure in January', async () => {
    const summerDeparture = createDeparture({ seasonFrom: '2027-04-01', seasonTo: '2027-10-17' });
    const services = await openStation(
      createTimetable([summerDeparture]),
      '2027-07-05T09:41+02:00',
    );
    expect(screen.getByText('Next departure')).toBeOnTheScreen();

    await pickDate(services, '2027-01-18');

    expect(screen.getByText('No departures on this day')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/10:31 to Stäfa/)).not.toBeOnTheScreen();
  });

  it('counts down to the next departure', async () => {
    const services = await openStation(createTimetable([createDeparture()]));

    await act(async () => services.clock.advance(20 * 60_000));

    expect(screen.getAllByText('in 30 min')[0]).toBeOnTheScreen();
  });

  it('leads to the operator on a day that the timetable does not cover', async () => {
    const services = await openStation(createTimetable([], { to: '2027-03-25' }));
    await pickDate(services, '2027-07-05');
    expect(screen.getByText('The timetable for this day is not in the app')).toBeOnTheScreen();

    await pressButton('ZSG website');

    expect(services.links.openedUrls).toEqual(['https://www.zsg.ch']);
  });

  it("shows the operator's address when its website fails to open", async () => {
    const services = await openStation(
      createTimetable([createDeparture()], { isProvisional: true }),
    );
    services.links.openWebPage = () => Promise.reject(new Error('No browser'));

    await pressByRole('link', /Provisional times/);

    expect(screen.getByTestId('dialog')).toHaveTextContent(/did not open.*zsg\.ch/);
  });

  it('says that provisional times are provisional', async () => {
    await openStation(createTimetable([createDeparture()], { isProvisional: true }));

    expect(screen.getByRole('link', { name: /Provisional times/ })).toBeOnTheScreen();
  });

  it('shows where a ship calls after a tap on its row', async () => {
    const onwardCalls = [
      { stationName: 'Männedorf', time: '12:48' },
      { stationName: 'Stäfa', time: '12:59' },
    ];
    await openStation(
      createTimetable([createDeparture(), createDeparture({ time: '12:37', onwardCalls })]),
    );

    await pressButton('12:37 to Stäfa, line 3733, via Männedorf');

    expect(screen.getByText('12:48')).toBeOnTheScreen();
  });
});

describe('Lake Conditions', () => {
  it('acceptance check 8: shows the cached values, their time and the badge offline', async () => {
    const services = await openLakeTab();
    screen.unmount();
    services.network.setOnline(false);
    services.clock.advance(HOUR_MS);

    await openLakeTab(services);

    expect(screen.getByText('405.82 m a.s.l.')).toBeOnTheScreen();
    expect(screen.getByText('Zürich · measured 09:41')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('marks a value stale after 6 hours', async () => {
    const services = createFakeServices();
    services.gaugeSource.gauges[3].measuredAt = '2027-01-11T02:10:00+01:00';

    await openLakeTab(services);

    expect(screen.getAllByText('stale')).toHaveLength(1);
  });

  it("presents the temperature as Lake Walen's outflow and links to Lake Zurich's", async () => {
    const services = await openLakeTab();
    expect(screen.getByText('5.8 °C')).toBeOnTheScreen();
    expect(screen.getByText('Outflow of Lake Walen, not Lake Zurich')).toBeOnTheScreen();

    await pressButton(/Temperature of Lake Zurich/);

    expect(services.links.openedUrls).toEqual(['https://www.wasserschutzpolizei.ch']);
  });

  it("shows the water police's address when their website fails to open", async () => {
    const services = await openLakeTab();
    services.links.openWebPage = () => Promise.reject(new Error('No browser'));

    await pressButton(/Temperature of Lake Zurich/);

    expect(screen.getByTestId('dialog')).toHaveTextContent(/did not open.*wasserschutzpolizei/);
  });

  it('recovers from a failed first request', async () => {
    const services = createFakeServices();
    services.gaugeSource.isFailing = true;
    await openLakeTab(services);
    services.gaugeSource.isFailing = false;

    await pressButton('Try again');

    expect(screen.getByText('418.56 m a.s.l.')).toBeOnTheScreen();
  });

  it('refreshes while it stays open', async () => {
    const services = await openLakeTab();

    await act(async () => services.clock.advance(5 * 60_000));
    await flushEffects();

    expect(screen.getByText('Zürich · measured 09:46')).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { getPositionAt } from '../fakes/anchorHarness';
import { createFakeServices } from '../fakes/fakeServices';
import { flushEffects, pressButton, renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

async function openAnchorGuard(options: RenderOptions = {}) {
  const app = await renderApp({ settings: { hasSeenAnchorChecklist: true }, ...options });
  await pressButton('Anchor');
  return { ...app, getWatch: () => app.stores.anchor.getState().watch };
}

async function openAndArm(options?: RenderOptions) {
  const app = await openAnchorGuard(options);
  await app.sendFixes(1);
  await pressButton('Arm');
  return app;
}

async function openAndDrag() {
  const app = await openAndArm();
  await app.sendFixes(3, getPositionAt(40));
  return app;
}

function getAlert() {
  return within(screen.getByTestId('anchor-alert'));
}

async function pressWithin(testId: string, name: string) {
  fireEvent.press(within(screen.getByTestId(testId)).getByRole('button', { name }));
  await flushEffects();
}

describe('the alarm', () => {
  it('sounds and shows the alert after 3 fixes 40 m away (acceptance check 6)', async () => {
    const { services } = await openAndDrag();

    expect(services.alarmPlayer.isSounding).toBe(true);
    expect(getAlert().getByRole('heading', { name: 'Anchor dragging' })).toBeOnTheScreen();
    expect(getAlert().getByLabelText('Distance: 40 m')).toBeOnTheScreen();
    expect(getAlert().getByLabelText('Radius: 30 m')).toBeOnTheScreen();
  });

  it('resumes 61 s after Silence while the boat is outside (acceptance check 7)', async () => {
    const { services, sendFixes } = await openAndDrag();

    await pressButton('Silence');
    expect(services.alarmPlayer.isSounding).toBe(false);
    expect(getAlert().getByText('Sounds again in 60 s')).toBeOnTheScreen();

    await act(async () => services.clock.advance(58_000));
    await sendFixes(3, getPositionAt(40));
    expect(services.alarmPlayer.isSounding).toBe(true);
    expect(getAlert().getByRole('button', { name: 'Silence' })).toBeOnTheScreen();
  });

  it('shows "GPS lost" over another screen and closes the keyboard', async () => {
    const { services } = await openAndArm();
    await pressButton('Back');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await act(async () => services.clock.advance(60_000));

    expect(getAlert().getByRole('heading', { name: 'GPS lost' })).toBeOnTheScreen();
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('moves to a banner on the map for one pause only', async () => {
    const { services } = await openAndDrag();
    await pressButton('Silence');

    await pressButton('Back to the app');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /Sounds again in 60 s/ })).toBeOnTheScreen();

    await act(async () => services.clock.advance(60_000));
    expect(screen.getByTestId('anchor-alert')).toBeOnTheScreen();
  });
});

describe('Disarm', () => {
  it('asks for confirmation on the screen', async () => {
    const { getWatch } = await openAndArm();

    await pressButton('Disarm');
    expect(getWatch().state).toBe('armed');

    await pressWithin('dialog', 'Disarm');
    expect(getWatch().state).toBe('off');
  });

  it('acts at once on the alert', async () => {
    const { getWatch } = await openAndDrag();

    await pressWithin('anchor-alert', 'Disarm');

    expect(getWatch().state).toBe('off');
    expect(screen.queryByTestId('anchor-alert')).toBeNull();
  });
});

describe('arming', () => {
  it('is refused with an explanation when location is denied (acceptance check 10)', async () => {
    const services = createFakeServices();
    services.location.access = 'denied';
    const { stores } = await renderApp({ services });
    expect(screen.getByText('Location off — tap to enable')).toBeOnTheScreen();

    await pressButton('Anchor');
    await pressButton('Arm');

    expect(screen.getByText('The guard cannot be armed without your position.')).toBeOnTheScreen();
    expect(stores.anchor.getState().isWatching).toBe(false);
  });

  it('is refused with a way to the settings when background location is missing', async () => {
    const services = createFakeServices();
    services.backgroundLocation.isGranted = false;
    await openAndArm({ services });
    expect(screen.getByText(/^The guard is not armed/)).toBeOnTheScreen();

    await pressButton('Open settings');

    expect(services.links.openedSettingsCount).toBe(1);
  });

  it('waits for an accurate fix, then warns of a radius under twice its accuracy', async () => {
    const { sendFixes } = await openAnchorGuard();

    await sendFixes(1, { accuracyM: 80 });
    expect(screen.getByRole('button', { name: 'Waiting for GPS …' })).toBeDisabled();

    await sendFixes(1, { accuracyM: 20 });
    expect(screen.getByText(/±20 m here.*where reception is good/)).toBeOnTheScreen();
  });

  it('shows the readiness list and the test the first time only', async () => {
    const services = createFakeServices();
    const openSettings = jest.fn(async () => {});
    services.readiness.checks = [{ id: 'exactAlarms', status: 'unknown', openSettings }];
    const { stores } = await openAndArm({ services, settings: {} });
    expect(screen.getByText(/An iPhone in silent mode does not sound it/)).toBeOnTheScreen();
    await pressButton(/Exact alarms/);
    expect(openSettings).toHaveBeenCalled();

    await pressButton('Back');
    await act(stores.anchor.getState().disarm);
    await pressButton('Arm');

    expect(screen.getByRole('button', { name: 'Disarm' })).toBeOnTheScreen();
  });

  it('offers to move the anchor, and enlarges the circle to keep the boat inside', async () => {
    const { getWatch } = await openAndArm();
    expect(screen.getByText('Is the anchor really here?')).toBeOnTheScreen();

    await pressButton('Move anchor');
    fireEvent(screen.getByLabelText('Distance from the boat'), 'valueChange', 35);
    fireEvent(screen.getByLabelText('Bearing'), 'valueChange', 90);
    await pressButton('Set anchor here');

    expect(getWatch()).toMatchObject({
      dropLon: expect.closeTo(getPositionAt(35).lon, 7),
      radiusM: 45,
    });
  });
});

describe('during a watch', () => {
  it('applies a radius only when the slider is released', async () => {
    const { getWatch } = await openAndArm();

    fireEvent(screen.getByLabelText('Radius'), 'slidingStart', 30);
    fireEvent(screen.getByLabelText('Radius'), 'valueChange', 10);
    expect(getWatch().radiusM).toBe(30);

    fireEvent(screen.getByLabelText('Radius'), 'slidingComplete', 60);
    await flushEffects();
    expect(getWatch().radiusM).toBe(60);
  });

  it('sounds the test alarm until it is stopped', async () => {
    const { services } = await openAndArm();

    await pressButton('Test alarm');
    expect(services.alarmPlayer.isSounding).toBe(true);

    await pressButton('Stop test');
    expect(services.alarmPlayer.isSounding).toBe(false);
  });

  it('shows a failed write instead of "Watching"', async () => {
    const { services, sendFixes } = await openAndArm();
    services.storage.isWriteFailing = true;

    await sendFixes(1, getPositionAt(40));

    expect(screen.getByText('The watch is not saved')).toBeOnTheScreen();
    expect(screen.getByText('At risk')).toBeOnTheScreen();
  });

  it('shows the circle and the status chip on the map', async () => {
    const { services, sendFixes } = await openAndArm();
    await pressButton('Back');

    await sendFixes(1, getPositionAt(12));

    expect(screen.getByRole('button', { name: 'Anchor: Watching · 12 m' })).toBeOnTheScreen();
    expect(services.map.getProps().circle).toMatchObject({ radiusM: 30 });
  });

  it('says after a restart for how long the watch was interrupted', async () => {
    const { services } = await openAndArm();
    screen.unmount();
    services.clock.clearTimers();
    services.clock.advance(40_000);

    await openAnchorGuard({ services });

    expect(screen.getByText('Watch interrupted for about 40 s')).toBeOnTheScreen();
  });
});

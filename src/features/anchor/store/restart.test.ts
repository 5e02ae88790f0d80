import {
  createAlarmingHarness,
  createAnchorHarness,
  createArmedHarness,
} from '../../../../test/fakes/anchorHarness';
import storedWatchV1 from '../../../../test/fixtures/storedWatchV1.json';
import { getWatchProblems } from '../services/watchStatus';

describe('a process that the task launches', () => {
  it('alarms although each of three outside fixes gets a fresh one', async () => {
    const harness = await createArmedHarness();

    for (const distanceM of [40, 41, 42]) {
      harness.killProcess();
      await harness.sendFixes([distanceM]);
    }

    expect(harness.services.alarmPlayer.isSounding).toBe(true);
    expect(harness.services.notifications.presented.has('alarm')).toBe(true);
  });

  it('does not count the stored outside fix a second time', async () => {
    const harness = await createArmedHarness();
    await harness.sendFixes([40]);
    harness.killProcess();

    await harness.services.backgroundLocation.runTask([harness.createFixAt(40)]);

    expect(harness.getWatch().outsideCount).toBe(1);
  });

  it('has stored the alarm by the time the task resolves', async () => {
    const harness = await createArmedHarness();
    const { storage } = harness.services;
    const { setItem } = storage;
    storage.setItem = (key, value) =>
      new Promise((resolve) => setTimeout(resolve)).then(() => setItem(key, value));
    harness.killProcess();

    await harness.sendFixes([40, 40, 40]);

    expect(storage.rows.get('anchorWatch')).toContain('"state":"alarming"');
  });

  it('notifies in the stored language', async () => {
    const harness = await createArmedHarness();
    await harness.settings.getState().update({ language: 'de' });
    harness.killProcess();

    await harness.sendFixes([40, 40, 40]);

    const { presented, labels } = harness.services.notifications;
    expect([presented.get('alarm')?.title, labels?.silence]).toEqual([
      'Anker hält nicht',
      'Stummschalten',
    ]);
  });

  it('restarts the foreground service only once the app is opened', async () => {
    const harness = await createArmedHarness();
    const { backgroundLocation } = harness.services;
    backgroundLocation.startCount = 0;
    harness.killProcess();

    await harness.sendFixes([5]);
    expect(backgroundLocation.startCount).toBe(0);

    await harness.openApp();
    expect(backgroundLocation.startCount).toBe(1);
  });
});

describe('a restart of the app', () => {
  it('resumes the watch with a distance at most 10 s old', async () => {
    const harness = await createArmedHarness();
    await harness.holdDistance(12, 10);

    await harness.restartApp();

    expect(harness.getWatch()).toMatchObject({
      state: 'armed',
      lastDistanceM: expect.closeTo(12),
      interruptedForMs: null,
    });
  });

  it('sounds an alarm again', async () => {
    const harness = await createAlarmingHarness();

    await harness.restartApp();

    expect(harness.services.alarmPlayer.isSounding).toBe(true);
  });

  it('records for how long the watch was interrupted', async () => {
    const harness = await createArmedHarness();
    harness.killProcess();
    await harness.advanceTime(40);

    await harness.openApp();

    expect(harness.getWatch()).toMatchObject({ state: 'armed', interruptedForMs: 40_000 });
  });

  it('opens a watch stored in format version 1 whole', async () => {
    const harness = createAnchorHarness();
    harness.services.storage.rows.set('anchorWatch', JSON.stringify(storedWatchV1));

    await harness.openApp();

    expect(harness.getWatch()).toMatchObject(storedWatchV1.data);
  });
});

describe('an unreadable record', () => {
  it('is reported and left untouched, with the scheduled notification', async () => {
    const harness = await createArmedHarness();
    const { storage, notifications } = harness.services;
    storage.rows.set('anchorWatch', '{"formatVersion":1');

    await harness.restartApp();
    await harness.sendFixes([5]);

    expect(getWatchProblems(harness.getState())).toEqual(['unreadable']);
    expect(storage.rows.get('anchorWatch')).toBe('{"formatVersion":1');
    expect(notifications.scheduled.has('watchdog')).toBe(true);
  });

  it('is read again at the next fix', async () => {
    const harness = await createArmedHarness();
    jest.spyOn(harness.services.storage, 'getItem').mockRejectedValueOnce(new Error('locked'));
    harness.killProcess();
    await harness.sendFixes([5]);
    expect(harness.getState().loadStatus).toBe('unreadable');

    await harness.sendFixes([5]);

    expect(harness.getWatch().state).toBe('armed');
  });

  it('is removed by Disarm', async () => {
    const harness = createAnchorHarness();
    harness.services.storage.rows.set('anchorWatch', 'damaged');
    await harness.openApp();

    await harness.getState().disarm();

    expect(harness.services.storage.rows.size).toBe(0);
  });
});

describe('Disarm', () => {
  it('leaves nothing running or scheduled, despite a late fix and a restart', async () => {
    const harness = await createAlarmingHarness();
    await harness.getState().silence();

    await harness.getState().disarm();
    await harness.sendFixes([40, 40, 40]);
    await harness.restartApp();

    const { notifications, backgroundLocation, storage } = harness.services;
    expect(harness.getWatch().state).toBe('off');
    expect(backgroundLocation.isStarted).toBe(false);
    expect([...notifications.scheduled, ...notifications.presented, ...storage.rows]).toEqual([]);
  });

  it('stops the signals and releases the screen', async () => {
    const harness = await createAlarmingHarness();

    await harness.getState().disarm();

    const { alarmPlayer, alarmVibration, keepAwake } = harness.services;
    expect([alarmPlayer.isSounding, alarmVibration.isVibrating]).toEqual([false, false]);
    expect(keepAwake.enabledTags.size).toBe(0);
  });

  it('reports a record that it could not remove', async () => {
    const harness = await createArmedHarness();
    harness.services.storage.isWriteFailing = true;

    await expect(harness.getState().deleteStoredData()).rejects.toThrow('"anchorWatch"');
    expect(getWatchProblems(harness.getState())).toEqual(['cleanup']);
  });
});

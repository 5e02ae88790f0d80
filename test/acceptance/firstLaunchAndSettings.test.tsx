import { screen } from '@testing-library/react-native';
import { createServicesWithAccess } from '../fakes/fakeServices';
import { pressButton, pressByRole, pressTab, renderApp } from './renderApp';

describe('first launch', () => {
  const firstLaunch = () => ({
    services: createServicesWithAccess('undetermined'),
    settings: { hasAcceptedDisclaimer: false },
  });

  it('explains location before the system prompt', async () => {
    const { services } = await renderApp(firstLaunch());

    expect(screen.getByText('Why Seelotse asks for your location')).toBeOnTheScreen();
    expect(services.location.access).toBe('undetermined');
  });

  it('shows the disclaimer after the prompt', async () => {
    await renderApp(firstLaunch());

    await pressButton('Continue');

    expect(screen.getByText(/does not replace official charts/)).toBeOnTheScreen();
  });

  it('opens the map with the chip after a denied prompt', async () => {
    const { services } = await renderApp(firstLaunch());
    services.location.promptResult = 'denied';

    await pressButton('Continue');
    await pressButton('I understand');

    expect(screen.getByText('Location off — tap to enable')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  async function openSettings() {
    const app = await renderApp();
    await pressTab('More');
    await pressButton(/^Settings/);
    return app;
  }

  it('switches the language at once', async () => {
    await openSettings();

    await pressByRole('radio', 'Deutsch');

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  it('offers to turn off the speed warning for kitesurfing', async () => {
    const { stores } = await openSettings();

    await pressByRole('radio', 'Kite');
    await pressButton('Turn off');

    expect(stores.settings.getState().settings).toMatchObject({
      sport: 'kite',
      speedWarning: false,
    });
  });

  it('reports a change that could not be stored', async () => {
    const { services } = await openSettings();
    services.storage.isWriteFailing = true;

    await pressByRole('radio', 'Night');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});

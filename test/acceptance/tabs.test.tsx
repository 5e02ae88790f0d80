import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

it('names the five tabs in the chosen language', async () => {
  await renderApp({ settings: { language: 'de' } });

  for (const name of ['Karte', 'Häfen', 'Schiffe', 'See', 'Mehr']) {
    expect(screen.getByLabelText(name)).toBeOnTheScreen();
  }
});

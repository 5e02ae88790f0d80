import { screen } from '@testing-library/react-native';
import { pressButton, pressTab } from './renderApp';

/** Opens each part of the guide, expects its content, and ends in Settings. */
export async function tourGuide() {
  await pressTab('Ports');
  expect(screen.getByText(/^\d+ ports$/)).toBeOnTheScreen();
  await pressTab('Ships');
  expect(screen.getAllByRole('button', { name: /\d\d:\d\d/ })).not.toEqual([]);
  await pressTab('Lake');
  await pressTab('More');
  await pressButton(/^Info/);
  expect(screen.getAllByText('Regulations')).not.toEqual([]);
  await pressButton('Back');
  await pressButton(/^Contacts/);
  expect(screen.getAllByText(/police/i)).not.toEqual([]);
  await pressButton('Back');
  await pressButton(/^Settings/);
}

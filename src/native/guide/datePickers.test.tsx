import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from '../../shared/design/ThemeProvider';
import { createI18n } from '../../shared/i18n/createI18n';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const i18n = createI18n('en');
const openDialog = jest.mocked(DateTimePickerAndroid.open);
const props = { initialDate: '2027-01-11', onSelect: jest.fn(), onDismiss: jest.fn() };
const LATE_EVENING = new Date(2027, 6, 5, 23, 59);

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider isNight={false}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

async function renderPicker(picker: React.ReactElement) {
  render(picker, { wrapper: Providers });
  await act(() => jest.advanceTimersByTimeAsync(500));
}

beforeEach(jest.clearAllMocks);

describe('on Android', () => {
  it('selects the calendar date that the dialog shows', async () => {
    await renderPicker(<AndroidDatePicker {...props} />);

    openDialog.mock.calls[0][0].onValueChange?.({} as never, LATE_EVENING);

    expect(props.onSelect).toHaveBeenCalledWith('2027-07-05');
  });

  it('does not reopen the dialog when its parent renders again', async () => {
    await renderPicker(<AndroidDatePicker {...props} />);

    screen.rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  it('selects the date on "Done", not while the user browses the calendar', async () => {
    await renderPicker(<IosDatePicker {...props} />);
    fireEvent(screen.UNSAFE_getByProps({ display: 'inline' }), 'valueChange', {}, LATE_EVENING);
    expect(props.onSelect).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onSelect).toHaveBeenCalledWith('2027-07-05');
  });
});

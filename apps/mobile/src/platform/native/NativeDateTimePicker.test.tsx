import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const selectedValue = new Date('2027-07-10T07:30Z');
const changeEvent = { nativeEvent: { timestamp: selectedValue.getTime(), utcOffset: 120 } };

function renderPicker() {
  const props: DateTimePickerProps = {
    mode: 'date',
    value: new Date('2027-07-09T07:30Z'),
    locale: 'de',
    colorScheme: 'dark',
    accentColor: '#5AABFF',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<NativeDateTimePicker {...props} />);
  return props;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('on iOS', () => {
  it('shows an inline calendar in Stockholm time', () => {
    renderPicker();

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      display: 'inline',
      locale: 'de',
      themeVariant: 'dark',
      timeZoneName: 'Europe/Stockholm',
    });
  });

  it('reports a selection and stays open', () => {
    const { onChange, onClose } = renderPicker();

    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange(changeEvent, selectedValue);

    expect(onChange).toHaveBeenCalledWith(selectedValue);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('opens one dialog in Stockholm time across renders', () => {
    const props = renderPicker();

    screen.rerender(<NativeDateTimePicker {...props} onChange={jest.fn()} />);

    expect(openDialog.mock.calls).toEqual([
      [expect.objectContaining({ mode: 'date', timeZoneName: 'Europe/Stockholm' })],
    ]);
  });

  it('reports a selection and closes', () => {
    const { onChange, onClose } = renderPicker();

    openDialog.mock.lastCall?.[0].onValueChange?.(changeEvent, selectedValue);

    expect(onChange).toHaveBeenCalledWith(selectedValue);
    expect(onClose).toHaveBeenCalled();
  });

  it('closes without a change when the dialog is cancelled', () => {
    const { onChange, onClose } = renderPicker();

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });

  it('dismisses the dialog on unmount', () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

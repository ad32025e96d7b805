import '../../../tests/setup/deviceModules';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createNativeDatePicker } from './datePicker';

const { presentation, View } = createNativeDatePicker();

function createProps(overrides) {
  return {
    date: '2024-02-29',
    language: 'en',
    accentColor: '#006655',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
}

function renderPicker(overrides) {
  const props = createProps(overrides);
  render(<View {...props} />);
  const options =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  return { ...props, options };
}

beforeEach(() => {
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation().mockClear();
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation().mockClear();
});

test('is inline on iOS and a dialog on Android', () => {
  expect(presentation).toBe(Platform.select({ ios: 'inline', android: 'dialog' }));
});

test('starts on the given date', () => {
  expect(renderPicker().options.value.toDateString()).toBe('Thu Feb 29 2024');
});

test('offers the dates from 1970 to 2099', () => {
  const { options } = renderPicker();

  expect(options.minimumDate.toDateString()).toBe('Thu Jan 01 1970');
  expect(options.maximumDate.toDateString()).toBe('Thu Dec 31 2099');
});

test.each([0, 23])('reports the local date of a selection at hour %i', (hour) => {
  const { options, onSelect } = renderPicker();

  options.onValueChange({}, new Date(2029, 2, 14, hour, 30));

  expect(onSelect.mock.calls).toEqual([['2029-03-14']]);
});

if (Platform.OS === 'ios') {
  test('requests the Gregorian calendar and Western digits in Arabic', () => {
    const { options } = renderPicker({ language: 'ar' });

    expect(options.locale).toBe('ar_AE@calendar=gregorian;numbers=latn');
  });
} else {
  test.each(['onDismiss', 'onError'])('reports %s of the dialog as a dismissal', (eventName) => {
    const { options, onDismiss } = renderPicker();

    options[eventName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when its callbacks change', () => {
    renderPicker();

    screen.rerender(<View {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('calls the latest onSelect', () => {
    const { options } = renderPicker();
    const latestProps = createProps();
    screen.rerender(<View {...latestProps} />);

    options.onValueChange({}, new Date(2029, 2, 14));

    expect(latestProps.onSelect).toHaveBeenCalledWith('2029-03-14');
  });

  test('closes the dialog on unmount', () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}

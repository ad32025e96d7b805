import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { MAX_DATE, MIN_DATE } from '../../constants/limits';
import { toCalendarDate, toLocalDate } from '../../domain/calendarDate';
import type { DatePicker, DatePickerProps } from '../types';

function getDateOptions(date: string): { value: Date; minimumDate: Date; maximumDate: Date } {
  return {
    value: toLocalDate(date),
    minimumDate: toLocalDate(MIN_DATE),
    maximumDate: toLocalDate(MAX_DATE),
  };
}

/**
 * Always Gregorian. Its language, digits and colours come from the system. The library's own
 * component is not used because it resets the open dialog whenever a callback's identity changes.
 */
function AndroidDatePicker({ date, onSelect, onDismiss }: DatePickerProps): null {
  const selectDate = useEffectEvent(onSelect);
  const dismissPicker = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDateOptions(date),
      mode: 'date',
      onValueChange: (_event, selectedDate) => selectDate(toCalendarDate(selectedDate)),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    });
  }, [date]);

  useEffect(() => () => void DateTimePickerAndroid.dismiss('date'), []);

  return null;
}

/** Calls onSelect on every change, including a turn of the month and year wheels. */
function IosDatePicker({ date, language, accentColor, onSelect }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getDateOptions(date)}
      mode="date"
      display="inline"
      locale={`${language}_AE@calendar=gregorian;numbers=latn`}
      accentColor={accentColor}
      onValueChange={(_event, selectedDate) => onSelect(toCalendarDate(selectedDate))}
    />
  );
}

export function createNativeDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', View: AndroidDatePicker }
    : { presentation: 'inline', View: IosDatePicker };
}

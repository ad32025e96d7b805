import type { ReactElement } from 'react';

import { Button } from '../src/components/Button';
import type { DatePicker, DatePickerProps } from '../src/services/types';
import type { FakePlatform } from './createFakeServices';

export interface FakeDatePicker extends DatePicker {
  dateToSelect: string;
}

export function createFakeDatePicker(platform: FakePlatform): FakeDatePicker {
  function View({ onSelect }: DatePickerProps): ReactElement {
    return <Button label="Select date" onPress={() => onSelect(datePicker.dateToSelect)} />;
  }

  const datePicker: FakeDatePicker = {
    presentation: platform === 'ios' ? 'inline' : 'dialog',
    dateToSelect: '2021-03-15',
    View,
  };
  return datePicker;
}

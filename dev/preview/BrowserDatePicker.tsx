import type { ReactElement } from 'react';

import { MAX_DATE, MIN_DATE } from '../../src/constants/limits';
import type { DatePickerProps } from '../../src/services/types';

export function BrowserDatePicker({ date, onSelect }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={date}
      min={MIN_DATE}
      max={MAX_DATE}
      onChange={({ target }) => target.value && target.validity.valid && onSelect(target.value)}
      style={{ fontSize: 18, padding: 12 }}
    />
  );
}

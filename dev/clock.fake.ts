import { toCalendarDate } from '../src/domain/calendarDate';
import type { Clock } from '../src/services/types';
import { createEmitter } from './createEmitter';

export interface FakeClock extends Clock {
  /** Moves the clock with the app open: midnight listeners run if the date changes. */
  advanceTo(time: Date): void;
  /** Moves the clock with the app suspended: no listener runs. */
  setTime(time: Date): void;
}

/** Stands still between calls to advanceTo and setTime. */
export function createFakeClock(initialTime: Date): FakeClock {
  const midnight = createEmitter();
  let currentTime = initialTime;
  return {
    getCurrentTime: () => new Date(currentTime),
    subscribeToMidnight: midnight.subscribe,
    advanceTo(time) {
      const hasDateChanged = toCalendarDate(time) !== toCalendarDate(currentTime);
      currentTime = time;
      if (hasDateChanged) midnight.emit();
    },
    setTime(time) {
      currentTime = time;
    },
  };
}

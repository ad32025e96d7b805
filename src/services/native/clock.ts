import { toCalendarDate } from '../../domain/calendarDate';
import type { Clock, Unsubscribe } from '../types';

const MILLISECONDS_PER_MINUTE = 60_000;

// One timer set for midnight would be wrong after a change of time zone or device time, so the
// date is compared at the start of every minute.
function subscribeToMidnight(listener: () => void): Unsubscribe {
  let currentDate = toCalendarDate(new Date());
  let timer = scheduleDateCheck();

  function scheduleDateCheck(): ReturnType<typeof setTimeout> {
    return setTimeout(checkDate, MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE));
  }

  function checkDate(): void {
    const previousDate = currentDate;
    currentDate = toCalendarDate(new Date());
    timer = scheduleDateCheck();
    if (currentDate !== previousDate) {
      listener();
    }
  }

  return () => clearTimeout(timer);
}

export function createNativeClock(): Clock {
  return { getCurrentTime: () => new Date(), subscribeToMidnight };
}

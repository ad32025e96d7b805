import { createStore, type StoreApi } from 'zustand/vanilla';

import { toCalendarDate } from '../domain/calendarDate';
import type { Clock } from '../services/types';

export interface ClockState {
  today: string;
  refreshToday(): void;
}

export function createClockStore(clock: Clock): StoreApi<ClockState> {
  return createStore((set) => ({
    today: toCalendarDate(clock.getCurrentTime()),
    refreshToday: () => set({ today: toCalendarDate(clock.getCurrentTime()) }),
  }));
}

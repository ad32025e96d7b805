import type { ScreenState } from '../screenState';

export const REMINDER_STATES: ScreenState[] = [];

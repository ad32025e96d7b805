import type { ScreenState } from '../screenState';

export const HOME_STATES: ScreenState[] = [];

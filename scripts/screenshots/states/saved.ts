import type { ScreenState } from '../screenState';

export const SAVED_STATES: ScreenState[] = [];

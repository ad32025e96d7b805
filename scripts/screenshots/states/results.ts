import type { ScreenState } from '../screenState';

export const RESULT_STATES: ScreenState[] = [];

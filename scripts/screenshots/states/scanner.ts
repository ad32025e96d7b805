import type { ScreenState } from '../screenState';

export const SCANNER_STATES: ScreenState[] = [];

import type { ScreenState } from '../screenState';

export const PREMIUM_STATES: ScreenState[] = [];

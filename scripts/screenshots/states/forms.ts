import type { ScreenState } from '../screenState';

export const FORM_STATES: ScreenState[] = [];

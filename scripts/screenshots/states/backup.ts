import type { ScreenState } from '../screenState';

export const BACKUP_STATES: ScreenState[] = [];

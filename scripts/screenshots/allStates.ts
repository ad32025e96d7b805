import type { ScreenState } from './screenState';
import { BACKUP_STATES } from './states/backup';
import { FORM_STATES } from './states/forms';
import { GENERAL_STATES } from './states/general';
import { HOME_STATES } from './states/home';
import { PREMIUM_STATES } from './states/premium';
import { REMINDER_STATES } from './states/reminders';
import { RESULT_STATES } from './states/results';
import { SAVED_STATES } from './states/saved';
import { SCANNER_STATES } from './states/scanner';

export const ALL_STATES: ScreenState[] = [
  ...GENERAL_STATES,
  ...HOME_STATES,
  ...FORM_STATES,
  ...RESULT_STATES,
  ...SAVED_STATES,
  ...REMINDER_STATES,
  ...SCANNER_STATES,
  ...PREMIUM_STATES,
  ...BACKUP_STATES,
];

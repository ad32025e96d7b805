import { backup } from './ar/backup';
import { forms } from './ar/forms';
import { general } from './ar/general';
import { home } from './ar/home';
import { notifications } from './ar/notifications';
import { onboarding } from './ar/onboarding';
import { premium } from './ar/premium';
import { privacy } from './ar/privacy';
import { projection } from './ar/projection';
import { reminders } from './ar/reminders';
import { results } from './ar/results';
import { saved } from './ar/saved';
import { scanner } from './ar/scanner';
import { settings } from './ar/settings';
import type { en } from './en';
import type { TranslationOf } from './translationOf';

export const ar: TranslationOf<typeof en> = {
  ...general,
  backup,
  forms,
  home,
  notifications,
  onboarding,
  premium,
  privacy,
  projection,
  reminders,
  results,
  saved,
  scanner,
  settings,
};

import { backup } from './en/backup';
import { forms } from './en/forms';
import { general } from './en/general';
import { home } from './en/home';
import { notifications } from './en/notifications';
import { onboarding } from './en/onboarding';
import { premium } from './en/premium';
import { privacy } from './en/privacy';
import { projection } from './en/projection';
import { reminders } from './en/reminders';
import { results } from './en/results';
import { saved } from './en/saved';
import { scanner } from './en/scanner';
import { settings } from './en/settings';

export const en = {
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

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

import type { TFunction } from 'i18next';

import type { Calculation } from '../calculation';
import { toCalendarDate } from '../calendarDate';
import { normalizeName } from '../fieldText';

// Marks are kept because scripts such as Devanagari write their vowels with them.
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{Nd} -]/gu;

/** "Mustahaq - Gratuity - Current job - 2027-01-10.pdf". */
export function getPdfFileName({ type, label, createdAt }: Calculation, t: TFunction): string {
  const parts = [
    t('appName'),
    t(`calculationTypes.${type}`),
    normalizeName(label.replace(UNSAFE_CHARACTERS, ' ')),
    toCalendarDate(new Date(createdAt)),
  ];
  return `${parts.filter((part) => part !== '').join(' - ')}.pdf`;
}

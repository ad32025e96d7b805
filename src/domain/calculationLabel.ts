import type { TFunction } from 'i18next';

import type { Calculation } from './calculation';

/** A blank label is stored blank, so that the default follows the current language. */
export function getCalculationLabel({ label, type }: Calculation, t: TFunction): string {
  return label === '' ? t(`calculationTypes.${type}`) : label;
}

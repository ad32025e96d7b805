import { getDirection, type Direction } from '../domain/language';
import { useLanguage } from './useLanguage';

/** Use this instead of I18nManager.isRTL, which keeps its launch value after a language switch. */
export function useDirection(): Direction {
  return getDirection(useLanguage());
}

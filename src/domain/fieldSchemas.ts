import type { TFunction } from 'i18next';
import { string, type StringSchema, type TestConfig } from 'yup';

import { MAX_AMOUNT, MAX_DAY_COUNT, MAX_NAME_LENGTH } from '../constants/limits';
import { normalizeName } from './fieldText';
import { formatNumber } from './formatNumber';
import { parseAmount } from './parseAmount';
import { parseDate } from './parseDate';
import { parseDayCount } from './parseDayCount';
import { MAX_PERCENTAGE, parsePercentage } from './parsePercentage';
import { getValueOrNull } from './parseResult';

// Form state holds text, because yup's casts accept "1e3" and turn 31 February into 3 March.
type TextSchema = StringSchema<string>;

/** The error type of an answer that has become necessary. The form shows it beside its button. */
export const MISSING_ANSWER_ERROR_TYPE = 'missingAnswer';

/** `values` holds the field's siblings, for rules that depend on them. */
export function createTextSchema<Values>(
  findErrorMessage: (text: string, values: Values) => string | null,
): TextSchema {
  return string()
    .defined()
    .test('text', (text, context) => {
      const message = findErrorMessage(text, context.parent);
      return message === null || context.createError({ message });
    });
}

export function createMissingAnswerTest<Values>(
  message: string,
  isMissing: (values: Values) => boolean,
): TestConfig<unknown> {
  return {
    name: MISSING_ANSWER_ERROR_TYPE,
    message,
    test: (_, context) => !isMissing(context.parent),
  };
}

interface AmountOptions {
  /** Blank text is valid and means 0. */
  isOptional?: boolean;
  mustBePositive?: boolean;
  maxAmount?: number;
}

export function createAmountSchema(
  t: TFunction,
  { isOptional = false, mustBePositive = false, maxAmount = MAX_AMOUNT }: AmountOptions = {},
): TextSchema {
  return createTextSchema((text) => {
    const result = parseAmount(text, maxAmount);
    if (result.ok)
      return mustBePositive && result.value === 0 ? t('fieldErrors.number.zero') : null;
    if (result.errorCode === 'empty') return isOptional ? null : t('fieldErrors.amountRequired');
    return t(`fieldErrors.number.${result.errorCode}`, { max: formatNumber(maxAmount) });
  });
}

/** Blank text is valid and means 0. */
export function createDayCountSchema(t: TFunction, { allowFraction = false } = {}): TextSchema {
  return createTextSchema((text) => {
    const result = parseDayCount(text, { allowFraction });
    if (result.ok || result.errorCode === 'empty') return null;
    return t(`fieldErrors.number.${result.errorCode}`, { max: formatNumber(MAX_DAY_COUNT) });
  });
}

/** Whole days, at most `countPeriodDays`, which is null while the period is unknown. */
export function createUnpaidDaysSchema<Values>(
  t: TFunction,
  countPeriodDays: (values: Values) => number | null,
): TextSchema {
  return createDayCountSchema(t).test('withinPeriod', (text, context) => {
    const dayCount = countPeriodDays(context.parent);
    if (dayCount === null || (getValueOrNull(parseDayCount(text)) ?? 0) <= dayCount) return true;
    return context.createError({
      message: t('forms.unpaidLeaveTooLong', { max: formatNumber(dayCount) }),
    });
  });
}

export function findPercentageError(t: TFunction, text: string): string | null {
  const result = parsePercentage(text);
  if (result.ok) return null;
  if (result.errorCode === 'empty') return t('fieldErrors.rateRequired');
  return t(`fieldErrors.number.${result.errorCode}`, { max: formatNumber(MAX_PERCENTAGE) });
}

export function createPercentageSchema(t: TFunction): TextSchema {
  return createTextSchema((text) => findPercentageError(t, text));
}

export function createDateSchema(t: TFunction): TextSchema {
  return createTextSchema((text) => {
    const result = parseDate(text);
    return result.ok ? null : t(`fieldErrors.date.${result.errorCode}`);
  });
}

/** Over-long text gets a message instead of being cut, so that a paste loses nothing. */
export function createNameSchema(t: TFunction): TextSchema {
  return createTextSchema((text) =>
    normalizeName(text).length > MAX_NAME_LENGTH
      ? t('fieldErrors.nameTooLong', { max: MAX_NAME_LENGTH })
      : null,
  );
}

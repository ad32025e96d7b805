export const FREE_CALCULATION_LIMIT = 1;
export const FREE_REMINDER_LIMIT = 3;

export const MAX_CALCULATION_COUNT = 2_000;
export const MAX_REMINDER_COUNT = 1_000;
/** Half of Android's 6 MB AsyncStorage database, which leaves room for its keys, index and pages. */
export const MAX_STORED_BYTE_COUNT = 3_000_000;
export const MAX_BACKUP_BYTE_COUNT = 5 * 1024 * 1024;

/** Applies to labels, titles, person names and line item names. */
export const MAX_NAME_LENGTH = 40;
/** Applies to each list of deductions or additions. */
export const MAX_LINE_ITEM_COUNT = 50;
/** Longest text that an amount, number or date parser reads. */
export const MAX_TYPED_TEXT_LENGTH = 100;

export const MAX_AMOUNT = 1_000_000;
/** An employer's figure covers a whole gratuity or settlement, so it can exceed MAX_AMOUNT. */
export const MAX_EMPLOYER_AMOUNT = 100_000_000;
export const MAX_DAY_COUNT = 9_999;
export const MIN_DATE = '1970-01-01';
export const MAX_DATE = '2099-12-31';

export const OFFLINE_ENTITLEMENT_DAYS = 7;

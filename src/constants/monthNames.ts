const ENGLISH_MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const ARABIC_MONTH_NAMES = [
  'يناير',
  'فبراير',
  'مارس',
  'أبريل',
  'مايو',
  'يونيو',
  'يوليو',
  'أغسطس',
  'سبتمبر',
  'أكتوبر',
  'نوفمبر',
  'ديسمبر',
];

export const MONTH_NAMES = { en: ENGLISH_MONTH_NAMES, ar: ARABIC_MONTH_NAMES } as const;

/** Arabic does not abbreviate month names. */
export const SHORT_MONTH_NAMES = {
  en: ENGLISH_MONTH_NAMES.map((name) => name.slice(0, 3)),
  ar: ARABIC_MONTH_NAMES,
} as const;

/** Names that are read but never shown, January first: Levantine, Egyptian and "Sept". */
export const ALTERNATIVE_MONTH_NAMES = [
  ['كانون الثاني', 'كانون ثاني'],
  ['شباط'],
  ['آذار'],
  ['نيسان'],
  ['أيار'],
  ['حزيران', 'يونيه'],
  ['تموز', 'يوليه'],
  ['آب'],
  ['أيلول', 'Sept'],
  ['تشرين الأول', 'تشرين أول'],
  ['تشرين الثاني', 'تشرين ثاني'],
  ['كانون الأول', 'كانون أول'],
] as const;

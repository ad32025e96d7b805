/** Names that are read in a typed date, Sunday first. */
export const WEEKDAY_NAMES = [
  ['Sunday', 'Sun', 'الأحد'],
  ['Monday', 'Mon', 'الاثنين'],
  ['Tuesday', 'Tue', 'Tues', 'الثلاثاء'],
  ['Wednesday', 'Wed', 'الأربعاء'],
  ['Thursday', 'Thu', 'Thur', 'Thurs', 'الخميس'],
  ['Friday', 'Fri', 'الجمعة'],
  ['Saturday', 'Sat', 'السبت'],
] as const;

export const results = {
  dayUnit_one: 'day',
  dayUnit_other: 'days',
} as const;

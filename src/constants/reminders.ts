/** Days before the due date that the editor offers for each reminder type, earliest alert first. */
export const OFFERED_OFFSETS = {
  // Renewal of an Emirates ID or a residency opens 90 days before it expires.
  emiratesId: [90, 30, 7, 1, 0],
  residency: [90, 30, 7, 1, 0],
  // 270 and 210 leave time to renew before validity falls to SHORT_PASSPORT_VALIDITY_DAYS.
  passport: [270, 210, 30, 7, 1, 0],
  salary: [30, 7, 1, 0],
  custom: [30, 7, 1, 0],
} as const;

export const DEFAULT_OFFSETS = { ...OFFERED_OFFSETS, salary: [0] } as const;

/** Hour of the device's local day at which every notification is delivered. */
export const NOTIFICATION_HOUR = 9;

/** A reminder with this many days left, or fewer, is highlighted. */
export const DUE_SOON_DAYS = 30;

/** Renewing a residency needs a passport that is valid for more than this many days. */
export const SHORT_PASSPORT_VALIDITY_DAYS = 180;

/** Salary notifications within this many days have the same priority as document notifications. */
export const SALARY_PRIORITY_DAYS = 90;
export const SALARY_PLAN_MONTHS = 12;

/** iOS keeps 64 pending notifications and discards the rest. */
export const IOS_NOTIFICATION_LIMITS = { maxNotificationCount: 60, maxInactiveDays: null } as const;

/** Android throws at 500 alarms, and drops the alarms of an app left unopened for a few months. */
export const ANDROID_NOTIFICATION_LIMITS = {
  maxNotificationCount: 400,
  maxInactiveDays: 80,
} as const;

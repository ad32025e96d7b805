export const settings = {
  preferences: 'Preferences',
  language: 'Language',
  pensionRate: 'Default pension rate',
  pensionRateLabel: 'Your share',
  pensionRateHint: 'Net Salary starts with this rate for UAE nationals.',
  pensionRateSaved: 'Pension rate saved',
  tracking: 'Ad tracking',
  trackingStatus: { unknown: 'Not chosen', granted: 'Allowed', denied: 'Not allowed' },
  trackingSystemHint:
    'Your iPhone keeps this choice. Change it under Allow Tracking in its settings.',
  data: 'Your data',
  about: 'About',
  disclaimer: 'Disclaimer',
  version: 'Version {{version}}',
  unreadableRecord:
    'Some of your settings or remembered figures could not be read, so defaults are in use. Nothing else was affected.',
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This deletes your calculations, reminders and their notifications, remembered figures and preferences from this phone. It cannot be undone.\n\nYour language, accepted disclaimer, tracking choice and Premium stay.',
    confirm: 'Delete everything',
    deleted: 'All data deleted',
    incomplete:
      'Your records are deleted, but some notifications, files or preferences may remain. Try again.',
  },
  sources: {
    title: 'Sources',
    introduction: 'Estimates follow these laws, as in force in January 2027.',
    labourLawTitle: 'Federal Decree-Law 33 of 2021',
    labourLawMessage:
      'Gratuity (Article 51), annual leave (29), unpaid leave (33), probation (9), notice (43), payment within 14 days (53), and the length of a year and a month (67).',
    cabinetResolutionTitle: 'Cabinet Resolution 1 of 2022',
    cabinetResolutionMessage: 'Pay for unused leave (Article 19).',
    pensionLawsTitle: 'Law 7 of 1999 and Decree-Law 57 of 2023',
    pensionLawsMessage: 'Pension rates, contribution salary and its limits for UAE nationals.',
    authorities: 'Confirm with the authorities',
    labourMinistry: 'Labour ministry',
    pensionAuthority: 'Pension authority',
    identityAuthority: 'Identity and residency authority',
  },
} as const;

export const privacy = {
  title: 'Privacy policy',
  summaryTitle: 'Your figures stay on your phone',
  summaryMessage:
    'Mustahaq has no accounts and no server. We never receive your salary, dates or documents.',
  topics: {
    storage: {
      title: 'What is stored',
      message:
        'Saved calculations, reminders, the figures you last typed, your settings and your Premium status. They are kept on this phone and left out of its cloud backup.',
    },
    notifications: {
      title: 'Reminders',
      message:
        'Your phone schedules the alerts itself. An alert shows the reminder’s name, which can appear on your lock screen.',
    },
    scanning: {
      title: 'Scanning an ID',
      message:
        'The photo is read on your phone and then deleted. Only the date you confirm is kept. On Android, Google’s ML Kit does the reading and may send Google device details and performance data, but not the photo or its text.',
    },
    files: {
      title: 'PDFs and backups',
      message:
        'A file goes only where you choose to share it. Files are not encrypted, so anyone who has one can read it. The app deletes its own copy the next time it starts.',
    },
    deletion: {
      title: 'Deleting your data',
      message:
        'Delete all data, in Settings, removes everything except your language, accepted disclaimer, tracking choice and Premium status. Uninstalling removes those too.',
    },
    ads: {
      title: 'Ads on the free plan',
      message:
        'Google AdMob supplies the ads. It receives your IP address, which suggests your general area, device identifiers, the ads you see and tap, and diagnostics. It gets nothing that you type. With Premium, no ads are requested.',
    },
    tracking: {
      title: 'Tracking',
      message:
        'If you allow tracking, your phone’s advertising ID is used to personalise ads across other companies’ apps. Otherwise ads are not personalised, though Google may still use identifiers to count ads, limit repeats and prevent fraud. Change this under Ad tracking in Settings.',
    },
    purchases: {
      title: 'Purchases',
      message:
        'The App Store or Google Play takes the payment. The app asks it for prices and for the plan you own, and never sees your payment details.',
    },
  },
  sections: {
    phone: 'On your phone',
    companies: 'What other companies receive',
    more: 'More',
  },
  adChoices: 'Ad privacy choices',
  adChoicesHint: 'Review the consent you gave for ads',
  googlePolicy: 'How Google uses data',
  onlinePolicy: 'This policy online',
} as const;

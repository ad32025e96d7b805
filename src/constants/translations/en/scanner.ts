export const scanner = {
  title: 'Scan ID',
  framingTitle: 'Fit the card in the frame',
  framingMessage: 'Show the expiry date of an ID, visa or passport.',
  readingTitle: 'Reading the dates',
  privacyNote: 'Read on your phone. The photo is not kept.',
  takePhoto: 'Take photo',
  torch: 'Torch',
  typeDate: 'Type the date',
  scanAgain: 'Scan again',
  useDate: 'Use this date',
  datesFound: 'Dates found',
  confirmTitle: 'Is this the expiry date?',
  confirmMessage: 'Check it against your document before you use it.',
  chooseTitle: 'Which is the expiry date?',
  chooseMessage: 'We could not tell. Pick it below, or scan the other side if it is missing.',
  expiryDate: 'Expiry date',
  likelyExpiry: 'Likely expiry',
  pastDate: 'In the past',
  messages: {
    asking: {
      title: 'Allow the camera',
      message: 'Mustahaq takes one photo to read the expiry date on your phone, then deletes it.',
    },
    denied: {
      title: 'Camera access is off',
      message: 'Allow camera access in your phone’s settings to scan, or type the date yourself.',
    },
    nothingFound: {
      title: 'No date found',
      message:
        'Try the other side: older Emirates IDs have the expiry date only on the back. Good light and no glare help too.',
    },
    recognizerUnavailable: {
      title: 'Scanning is not ready',
      message:
        'Your phone could not read text just now. It may still be downloading what it needs, so go online and try again shortly.',
    },
    cameraFailed: {
      title: 'The camera did not work',
      message: 'Another app may be using it. Close that app and try again.',
    },
  },
} as const;

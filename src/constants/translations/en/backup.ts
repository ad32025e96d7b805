export const backup = {
  title: 'Backup and restore',
  calculations: 'Calculations',
  reminders: 'Reminders',
  rememberedInputs: 'Remembered figures',
  onThisPhone: 'On this phone',
  includesRememberedInputs: 'Plus your last salary and start date.',
  nothingToBackUp: 'Nothing to back up yet.',
  saveTitle: 'Everything in one file',
  saveMessage: 'Your data is only on this phone. Keep a backup somewhere else.',
  restoreTitle: 'Restore on any phone',
  restoreMessage: 'Adds what is missing and overwrites nothing. You review it first.',
  salaryNotice: 'The file contains salary figures and is not encrypted. Keep it private.',
  unreadableRecords: 'Items that could not be read on this phone are not included.',
  save: 'Save a backup',
  saveFailed: 'The backup could not be shared. Free up some space and try again.',
  chooseFile: 'Restore from a file',
  chooseAnotherFile: 'Choose another file',
  preview: {
    createdOn: 'Backup from {{date}}',
    changes: 'What restoring adds',
    addedCount: '{{number}} new',
    nothingAdded: 'None',
    existingCount: '{{number}} already here',
    excludedCount: '{{number}} left out',
    inputsAdded: 'Included',
    inputsAddedMessage: 'Salary and start date',
    inputsKeptMessage: 'This phone keeps its own',
    nothingNew: 'This backup has nothing new to add.',
    nothingOverwritten: 'Nothing on this phone is changed or deleted.',
    freeLimitTitle: 'Some items need Premium',
    freeLimitMessage:
      'The free plan holds one calculation and {{reminderLimit}} reminders, newest and soonest first. Keep the file to restore the rest later.',
    seePremium: 'See Premium',
    maxLimitTitle: 'Some items do not fit',
    maxLimitMessage:
      'Mustahaq holds up to {{calculationLimit}} calculations and {{reminderLimit}} reminders. Delete some, then restore this file again.',
    restore: 'Restore',
    restored: 'Backup restored',
    partlyRestored: 'Part of the backup restored',
  },
  refusal: {
    nothingChanged: 'Nothing on this phone has changed',
    notJson: {
      title: 'This file cannot be read',
      message:
        'It is another type of file, or its text encoding is not UTF-8. Choose the original backup file.',
    },
    notBackup: {
      title: 'This is not a Mustahaq backup',
      message: 'Choose the file whose name starts with “mustahaq-backup”.',
    },
    damaged: {
      title: 'This backup is damaged',
      message: 'Part of it is missing or was edited. Try the original file or another backup.',
    },
    newerVersion: {
      title: 'This backup is from a newer version',
      message: 'Update Mustahaq, then choose the file again.',
    },
    tooLarge: {
      title: 'This file is over 5 MB',
      message: 'A Mustahaq backup is always smaller. Check that you chose the right file.',
    },
    readFailed: {
      title: 'This file did not open',
      message:
        'If it is in cloud storage, download it first. If you edited it, save it with the UTF-8 encoding.',
    },
  },
} as const;

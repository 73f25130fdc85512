export const backup = {
  save: 'Save a backup',
  saved: 'Backup saved',
  saveFailed: "Couldn't save the backup, try again",
  saveTooLarge: 'Too much for one backup',
  offer: 'Not backed up yet.',
  restore: 'Restore from a backup',
  restoreTitle: 'Restore this backup?',
  restoreMessage: 'It was saved on {{date}}.',
  replaceMessage: 'It was saved on {{date}} and will replace everything in Weeknest on this phone.',
  fileContents: 'In the backup',
  phoneContents: 'On this phone now',
  confirmRestore: 'Restore',
  restored: 'Backup restored',
  remindersTitle: 'Turn on reminders?',
  remindersMessage: 'Some of the restored classes have reminders.',
  notNow: 'Not now',
  refusals: {
    notBackup: {
      title: 'This file is not a Weeknest backup',
      message: 'Look for a file whose name starts with “weeknest-backup”. Nothing was changed.',
    },
    damaged: {
      title: 'This backup is damaged',
      message: 'Part of it is missing or was altered. Try another copy. Nothing was changed.',
    },
    newerVersion: {
      title: 'This backup was made by a newer version',
      message: 'Update Weeknest, then try again. Nothing was changed.',
    },
    tooLarge: {
      title: 'This file is too large',
      message: 'A backup holds up to 2,000 classes and 4 MB. Nothing was changed.',
    },
    failed: {
      title: "Couldn't restore this file",
      message: 'Check that it has finished downloading and that this phone has free space. Nothing was changed.',
    },
  },
} as const;

export const recovery = {
  unreadableTitle: "Couldn't open your timetables",
  unreadableMessage: 'Nothing has been changed or deleted. Try again, or restore a backup.',
  newerVersionTitle: 'Update Weeknest to continue',
  newerVersionMessage: 'Your timetables were saved by a newer version. They are safe and will open after the update.',
  retry: 'Retry',
  retryFailed: "Still couldn't open them",
  shareRawData: 'Share the raw data',
  shareFailed: "Couldn't share the data, try again",
  crashTitle: 'Something went wrong',
  crashMessage: 'Your timetables are safe.',
} as const;

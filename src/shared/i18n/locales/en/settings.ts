export const settings = {
  display: 'Display',
  time: 'Time',
  twelveHour: '12-hour',
  twentyFourHour: '24-hour',
  weekStart: 'Week starts on',
  yourData: 'Your data',
  privacy: 'Everything stays on this phone. Weeknest has no account and never uses the internet.',
  deleteAll: 'Delete all data',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage: "Every child, subject, timetable and reminder on this phone will be deleted. This can't be undone.",
  deleteAllWord: 'DELETE',
  deletedAll: 'All data deleted',
} as const;

export const reminders = {
  title: 'Reminders',
  class: '{{subjectName}} for {{childName}} at {{time}}',
  pickup: 'Pick up {{childName}} from {{subjectName}} at {{time}}',
  openApp: 'Open Weeknest to keep your reminders up to date',
  next: 'Next reminder: {{date}}, {{time}}',
  noneUpcoming: 'No reminders coming up. Open a class to add one.',
  permissionDenied: 'Notifications are turned off for Weeknest.',
  exactAlarmsDenied: 'Reminders may be late until you allow “Alarms & reminders”.',
  openSettings: 'Open settings',
  turnedOff: 'Reminders are switched off.',
  turnOn: 'Turn on',
  overLimit:
    'The soonest {{scheduledCount}} of your {{requestedCount}} reminders are scheduled. Open Weeknest every few days to keep the rest coming.',
  schedulingFailed: "Couldn't schedule some reminders",
  schedulingFailedDetail: 'Your classes are saved. Weeknest will try again.',
} as const;

export const about = {
  title: 'About Weeknest',
  appName: 'Weeknest',
  version: 'Version {{version}}',
  privacyTitle: 'Your family’s week stays yours',
  privacy:
    'Weeknest has no account, no ads and no tracking, and it never uses the internet. What you enter leaves this phone only when you share a sheet or a backup.',
  licenses: 'Open-source licenses',
} as const;

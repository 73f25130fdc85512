export const children = {
  title: 'Children',
  add: 'Add child',
  edit: 'Edit child',
  emptyTitle: 'No children yet',
  emptyMessage: 'Add each child once, for every timetable.',
  duplicateTitle: 'You already have a child called {{name}}',
  duplicateMessage: 'Only their colors will tell them apart.',
  saveAnyway: 'Save anyway',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage_one: 'Their {{count}} class in {{timetables}} will be deleted too.',
  deleteMessage_other: 'Their {{count}} classes in {{timetables}} will be deleted too.',
} as const;

export const subjects = {
  title: 'Subjects',
  add: 'Add subject',
  edit: 'Edit subject',
  namePlaceholder: 'Math, Piano, Swimming…',
  emptyTitle: 'No subjects yet',
  emptyMessage: 'Add them here, or as you fill in a timetable.',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage_one: 'Its {{count}} class in {{timetables}} will be deleted too.',
  deleteMessage_other: 'Its {{count}} classes in {{timetables}} will be deleted too.',
} as const;

/** What a notification says, before translation. `minute` is the block's start, or its end for a pickup. */
export type ReminderMessage =
  { type: 'class' | 'pickup'; subjectName: string; childName: string; minute: number } | { type: 'openApp' };

import { getById } from '@/domain/collections';
import type { AppData, Block } from '@/domain/schemas';
import { memoizeByKey } from './memoize';
import type { ReminderMessage } from './reminder-message';

/** A block's class reminder or its pickup reminder, independent of any date. */
export interface Reminder {
  /** Identifies the block, the message type and the weekly firing time. */
  id: string;
  block: Block;
  /** Minutes from midnight of the block's day. Negative when the lead crosses midnight. */
  firingMin: number;
  message: ReminderMessage;
}

export function listReminders({ blocks, children, subjects }: AppData): Reminder[] {
  const getChildName = memoizeByKey((childId: string) => getById(children, childId).name);
  const getSubjectName = memoizeByKey((subjectId: string) => getById(subjects, subjectId).name);

  function createReminder(block: Block, type: 'class' | 'pickup', minute: number, leadMin: number): Reminder {
    const firingMin = minute - leadMin;
    return {
      id: `${block.id}/${type}/${block.weekday}/${firingMin}`,
      block,
      firingMin,
      message: { type, subjectName: getSubjectName(block.subjectId), childName: getChildName(block.childId), minute },
    };
  }

  const reminders: Reminder[] = [];
  for (const block of blocks) {
    const { startMin, endMin, reminderLeadMin, pickupLeadMin } = block;
    if (reminderLeadMin !== null) reminders.push(createReminder(block, 'class', startMin, reminderLeadMin));
    if (pickupLeadMin !== null) reminders.push(createReminder(block, 'pickup', endMin, pickupLeadMin));
  }
  return reminders;
}

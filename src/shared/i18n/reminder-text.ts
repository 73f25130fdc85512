import type { TFunction } from 'i18next';
import type { ReminderMessage } from '@/domain/reminders/reminder-message';
import type { TimeFormatters } from './time-formatters';

export function formatReminderMessage(
  message: ReminderMessage,
  t: TFunction,
  formatTime: TimeFormatters['formatTime'],
): string {
  if (message.type === 'openApp') return t('reminders.openApp');
  const { type, subjectName, childName, minute } = message;
  return t(`reminders.${type}`, { subjectName, childName, time: formatTime(minute) });
}

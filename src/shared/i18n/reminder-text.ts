import type { TFunction } from 'i18next';
import type { ReminderMessage } from '@/domain/reminders/reminder-message';
import { createTimeFormatters } from './time-formatters';

export function formatReminderMessage(t: TFunction, message: ReminderMessage, use24h: boolean): string {
  if (message.type === 'openApp') return t('reminders.openApp');
  const { type, subjectName, childName, minute } = message;
  return t(`reminders.${type}`, { subjectName, childName, time: createTimeFormatters(t, use24h).formatTime(minute) });
}

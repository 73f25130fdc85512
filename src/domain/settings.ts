import { getWeekStartByRegion } from 'weekstart';
import { findById } from './collections';
import { parseRecord } from './field-schemas';
import { settingsSchema, type AppData, type Settings } from './schemas';
import { ValidationError } from './validation-error';
import { DAYS_PER_WEEK, WEEK_STARTS } from './weekdays';

export function createDefaultSettings(regionCode: string, use24h: boolean): Settings {
  // getWeekStartByRegion numbers Sunday as 0. A region whose week starts on Friday gets Monday.
  const regionWeekStart = getWeekStartByRegion(regionCode);
  return {
    remindersEnabled: false,
    use24h,
    weekStart: WEEK_STARTS.find((weekday) => weekday % DAYS_PER_WEEK === regionWeekStart) ?? 1,
    lastSubjectId: null,
    onboarded: false,
    notificationPermissionRequested: false,
    lastBackupAt: null,
  };
}

export function updateSettings(appData: AppData, changes: Partial<Settings>): AppData {
  const settings = parseRecord(settingsSchema, { ...appData.settings, ...changes });
  if (settings.lastSubjectId !== null && !findById(appData.subjects, settings.lastSubjectId)) {
    throw new ValidationError({ code: 'UNKNOWN_SUBJECT', params: { id: settings.lastSubjectId } });
  }
  return { ...appData, settings };
}

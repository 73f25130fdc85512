import { restoreBackup, type Backup } from '@/domain/backup';
import { saveBlockForm, type BlockFormValues, type SaveBlockFormOptions } from '@/domain/block-form';
import {
  deleteBlock,
  saveBlock,
  setBlockRange,
  setBlocksSkipped,
  type BlockInput,
  type SkipInput,
} from '@/domain/blocks';
import { deleteChild, saveChild, type ChildInput } from '@/domain/children';
import type { AppData, Settings } from '@/domain/schemas';
import { updateSettings } from '@/domain/settings';
import { deleteSubject, saveSubject, type SubjectInput } from '@/domain/subjects';
import type { TimeRange } from '@/domain/time';
import {
  deleteTimetable,
  duplicateTimetable,
  reviewTimetable,
  saveTimetable,
  type DuplicateInput,
  type SaveTimetableOptions,
  type TimetableInput,
  type TimetableReview,
} from '@/domain/timetables';
import type { DeviceLocale } from '@/services/device-services';
import { createFirstLaunchData, createUpdateContext, type AppStore } from './app-store';

/** A promise rejects with a `ValidationError` or with the storage error, and then nothing has changed. */
export interface Actions {
  saveChild(input: ChildInput): Promise<void>;
  deleteChild(childId: string): Promise<void>;
  saveSubject(input: SubjectInput): Promise<void>;
  deleteSubject(subjectId: string): Promise<void>;
  reviewTimetable(input: TimetableInput): TimetableReview;
  saveTimetable(input: TimetableInput, options?: SaveTimetableOptions): Promise<void>;
  duplicateTimetable(input: DuplicateInput): Promise<void>;
  deleteTimetable(timetableId: string): Promise<void>;
  saveBlock(input: BlockInput): Promise<void>;
  saveBlockForm(values: BlockFormValues, options?: SaveBlockFormOptions): Promise<void>;
  setBlockRange(blockId: string, range: TimeRange): Promise<void>;
  setBlocksSkipped(input: SkipInput): Promise<void>;
  deleteBlock(blockId: string): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  restoreBackup(backup: Backup): Promise<void>;
  deleteAllData(): Promise<void>;
}

export function createActions({ commitUpdate, getState }: AppStore, deviceLocale: DeviceLocale): Actions {
  /** The system remembers the permission request, so the reset keeps it too. */
  function resetAppData({ settings: { notificationPermissionRequested } }: AppData): AppData {
    return updateSettings(createFirstLaunchData(deviceLocale), { notificationPermissionRequested });
  }

  return {
    saveChild: (input) => commitUpdate((data, context) => saveChild(data, input, context)),
    deleteChild: (childId) => commitUpdate((data) => deleteChild(data, childId)),
    saveSubject: (input) => commitUpdate((data, context) => saveSubject(data, input, context)),
    deleteSubject: (subjectId) => commitUpdate((data) => deleteSubject(data, subjectId)),
    reviewTimetable: (input) => reviewTimetable(getState().appData, input, createUpdateContext(deviceLocale)),
    saveTimetable: (input, options) => commitUpdate((data, context) => saveTimetable(data, input, context, options)),
    duplicateTimetable: (input) => commitUpdate((data, context) => duplicateTimetable(data, input, context)),
    deleteTimetable: (timetableId) => commitUpdate((data) => deleteTimetable(data, timetableId)),
    saveBlock: (input) => commitUpdate((data, context) => saveBlock(data, input, context)),
    saveBlockForm: (values, options) => commitUpdate((data, context) => saveBlockForm(data, values, context, options)),
    setBlockRange: (blockId, range) => commitUpdate((data, context) => setBlockRange(data, blockId, range, context)),
    setBlocksSkipped: (input) => commitUpdate((data) => setBlocksSkipped(data, input)),
    deleteBlock: (blockId) => commitUpdate((data) => deleteBlock(data, blockId)),
    updateSettings: (changes) => commitUpdate((data) => updateSettings(data, changes)),
    restoreBackup: (backup) => commitUpdate((data) => restoreBackup(data, backup), { isReplacement: true }),
    deleteAllData: () => commitUpdate(resetAppData, { isReplacement: true }),
  };
}

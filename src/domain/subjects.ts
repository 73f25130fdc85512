import { findById, upsertById } from './collections';
import { parseRecord } from './field-schemas';
import { subjectSchema, type AppData, type Subject } from './schemas';
import { findNameDuplicate } from './text';
import type { UpdateContext } from './update-context';
import { ValidationError } from './validation-error';

export type SubjectInput = Omit<Subject, 'createdAt'>;

export function saveSubject(appData: AppData, input: SubjectInput, context: UpdateContext): AppData {
  const createdAt = findById(appData.subjects, input.id)?.createdAt ?? context.timestamp;
  const subject = parseRecord(subjectSchema, { ...input, createdAt });
  const duplicate = findNameDuplicate(appData.subjects, subject);
  if (duplicate) {
    throw new ValidationError({ code: 'DUPLICATE_SUBJECT', field: 'name', params: { name: duplicate.name } });
  }
  return { ...appData, subjects: upsertById(appData.subjects, subject) };
}

/** Also deletes the subject's blocks and clears `lastSubjectId` if it refers to it. */
export function deleteSubject(appData: AppData, subjectId: string): AppData {
  const { settings } = appData;
  return {
    ...appData,
    subjects: appData.subjects.filter((subject) => subject.id !== subjectId),
    blocks: appData.blocks.filter((block) => block.subjectId !== subjectId),
    settings: settings.lastSubjectId === subjectId ? { ...settings, lastSubjectId: null } : settings,
  };
}

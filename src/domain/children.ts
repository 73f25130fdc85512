import { findById, upsertById } from './collections';
import { parseRecord } from './field-schemas';
import { childSchema, type AppData, type Child } from './schemas';
import type { UpdateContext } from './update-context';

export type ChildInput = Omit<Child, 'createdAt'>;

/** The first saved child completes onboarding. */
export function saveChild(appData: AppData, input: ChildInput, context: UpdateContext): AppData {
  const createdAt = findById(appData.children, input.id)?.createdAt ?? context.timestamp;
  const child = parseRecord(childSchema, { ...input, createdAt });
  const settings = appData.settings.onboarded ? appData.settings : { ...appData.settings, onboarded: true };
  return { ...appData, children: upsertById(appData.children, child), settings };
}

/** Also deletes the child's blocks and clears every `defaultChildId` that refers to it. */
export function deleteChild(appData: AppData, childId: string): AppData {
  return {
    ...appData,
    children: appData.children.filter((child) => child.id !== childId),
    blocks: appData.blocks.filter((block) => block.childId !== childId),
    timetables: appData.timetables.map((timetable) =>
      timetable.defaultChildId === childId ? { ...timetable, defaultChildId: null } : timetable,
    ),
  };
}

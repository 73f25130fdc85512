import { v4 as createId } from 'uuid';
import type { BlockFormValues } from '@/domain/block-form';
import type { BlockDraft } from '@/domain/drafts';
import type { AppData, Block } from '@/domain/schemas';
import { suggestLocation } from '@/domain/suggestions';

export function createDraftValues(appData: AppData, { weekday, ...draft }: BlockDraft): BlockFormValues {
  const subjectId = appData.settings.lastSubjectId ?? '';
  return {
    ...draft,
    id: createId(),
    weekdays: [weekday],
    subjectId,
    newSubjectName: appData.subjects.length === 0 ? '' : null,
    newChildName: appData.children.length === 0 ? '' : null,
    location: suggestLocation(appData.blocks, { childId: draft.childId, subjectId }),
    note: null,
    reminderLeadMin: null,
    pickupPerson: null,
    pickupLeadMin: null,
  };
}

export function createStoredValues({ weekday, ...block }: Block): BlockFormValues {
  return { ...block, weekdays: [weekday], newSubjectName: null, newChildName: null };
}

/** Adds the suggested location to a change of subject or child, unless the user has entered another location. */
export function addSuggestedLocation(
  blocks: Block[],
  values: BlockFormValues,
  changes: Partial<BlockFormValues>,
): Partial<BlockFormValues> {
  const otherBlocks = blocks.filter((block) => block.id !== values.id);
  const isNewBlock = otherBlocks.length === blocks.length;
  const untouchedLocation = isNewBlock ? suggestLocation(otherBlocks, values) : null;
  if (values.location !== untouchedLocation) return changes;
  return { ...changes, location: suggestLocation(otherBlocks, { ...values, ...changes }) };
}

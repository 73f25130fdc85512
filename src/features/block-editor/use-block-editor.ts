import { useTranslation } from 'react-i18next';
import { getBlockDetails } from '@/domain/block-details';
import { findDatedConflicts, getWidenedDayRange, type BlockFormValues } from '@/domain/block-form';
import type { SkipInput } from '@/domain/blocks';
import { getById } from '@/domain/collections';
import { createNextDraft } from '@/domain/drafts';
import type { TimetableConflict } from '@/domain/timetable-conflicts';
import { hasValidationCode } from '@/domain/validation-error';
import { useForm, type Form } from '@/shared/forms/use-form';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useConflictConfirmation } from '@/shared/hooks/use-conflict-confirmation';
import { useUndoToast } from '@/shared/hooks/use-undo-toast';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import type { RootScreenProps } from '@/shared/navigation';
import { useDialog } from '@/shared/ui/DialogProvider';
import { useToast } from '@/shared/ui/ToastProvider';
import { useBottomSheet, type BottomSheetController } from '@/shared/ui/use-bottom-sheet';
import { useInitialAppData, useStores } from '@/store/store-context';
import { createDraftValues, createStoredValues } from './block-form-values';

interface BlockEditor {
  form: Form<BlockFormValues>;
  sheet: BottomSheetController;
  saveAndClose(): void;
  saveAndAddNext(): void;
  saveAndSkip(input: SkipInput): void;
  /** Defined while the form shows an overlap that changing another timetable's dates would remove. */
  saveAndResolve: (() => void) | undefined;
  deleteBlock(): void;
}

export function useBlockEditor({ navigation, route: { params } }: RootScreenProps<'BlockEditor'>): BlockEditor {
  const { t } = useTranslation();
  const { formatDayAndTime, formatTimeRange } = useFormatters();
  const { appStore, actions } = useStores();
  const { showToast } = useToast();
  const showUndoToast = useUndoToast();
  const showDialog = useDialog();
  const confirmConflicts = useConflictConfirmation();
  const today = useToday();
  const initialData = useInitialAppData();
  const form = useForm(() =>
    'draft' in params
      ? createDraftValues(initialData, params.draft)
      : createStoredValues(getById(initialData.blocks, params.blockId)),
  );
  const sheet = useBottomSheet({ hasChanges: form.hasChanges });
  const { values } = form;

  function confirmWidening(): Promise<boolean> {
    const timetable = getById(appStore.getState().appData.timetables, values.timetableId);
    return showDialog({
      title: t('editor.widenTitle'),
      message: t('editor.widenMessage', { timeRange: formatTimeRange(getWidenedDayRange(timetable, values)) }),
      confirmLabel: t('editor.widenAndSave'),
    });
  }

  /** Resolves to false when the times are outside the day and the user declines to widen it. */
  async function saveValues(conflicts?: TimetableConflict[]): Promise<boolean> {
    try {
      await actions.saveBlockForm(values, { conflicts });
    } catch (error) {
      if (!hasValidationCode(error, 'OUT_OF_RANGE')) throw error;
      if (!(await confirmWidening())) return false;
      await actions.saveBlockForm(values, { conflicts, shouldWidenDayRange: true });
    }
    return true;
  }

  const saveAndClose = form.createSubmitHandler(async () => {
    if (await saveValues()) sheet.closeSheet();
  });

  const saveAndAddNext = form.createSubmitHandler(async () => {
    if (!(await saveValues())) return;
    showToast({ text: t('editor.saved', { timeRange: formatTimeRange(values) }), isBrief: true });
    const { appData } = appStore.getState();
    const draft = createNextDraft(appData, getById(appData.blocks, values.id), today);
    if (!draft) return sheet.closeSheet();
    form.resetValues({ ...createDraftValues(appData, draft), weekdays: values.weekdays });
    navigation.setParams({ draft });
  });

  const saveAndSkip = form.createSubmitHandler(async (input: SkipInput) => {
    if (form.hasChanges && !(await saveValues())) return;
    await actions.setBlocksSkipped(input);
    sheet.closeSheet();
  });

  const datedConflicts = form.formError ? findDatedConflicts(appStore.getState().appData, values, today) : [];
  const saveAndResolve = form.createSubmitHandler(async () => {
    if ((await confirmConflicts(datedConflicts)) && (await saveValues(datedConflicts))) sheet.closeSheet();
  });

  const deleteBlock = form.createSubmitHandler(async () => {
    const { block, child, subject } = getBlockDetails(initialData, getById(initialData.blocks, values.id));
    const isConfirmed = await showDialog({
      title: t('editor.deleteTitle', { name: subject.name }),
      message: t('editor.deleteMessage', { childName: child.name, dayAndTime: formatDayAndTime(block, 'wide') }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await actions.deleteBlock(block.id);
    showUndoToast(t('editor.deleted', { name: subject.name }), () => actions.saveBlock(block));
    sheet.closeSheet();
  });

  return {
    form,
    sheet,
    saveAndClose,
    saveAndAddNext,
    saveAndSkip,
    saveAndResolve: datedConflicts.length > 0 ? saveAndResolve : undefined,
    deleteBlock,
  };
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockFormValues } from '@/domain/block-form';
import { getWeekday } from '@/domain/local-date';
import { SkipRows } from '@/shared/components/SkipRows';
import type { RootScreenProps } from '@/shared/navigation';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { useDoubleTapGuard } from '@/shared/ui/use-double-tap-guard';
import { useInitialAppData, useStores } from '@/store/store-context';
import { addSuggestedLocation } from './block-form-values';
import { ChildField } from './ChildField';
import { DetailFields } from './DetailFields';
import { ScheduleFields } from './ScheduleFields';
import { SubjectField } from './SubjectField';
import { useBlockEditor } from './use-block-editor';

export function BlockEditorSheet(screenProps: RootScreenProps<'BlockEditor'>): ReactNode {
  const { params } = screenProps.route;
  const { t } = useTranslation();
  const { appStore } = useStores();
  const initialData = useInitialAppData();
  const { form, sheet, saveAndClose, saveAndAddNext, saveAndSkip, saveAndResolve, deleteBlock } =
    useBlockEditor(screenProps);
  const { updateValues } = form;
  const guardPress = useDoubleTapGuard(form.values.id);
  const isNew = 'draft' in params;

  function changeSelection(changes: Partial<BlockFormValues>): void {
    updateValues((values) => addSuggestedLocation(appStore.getState().appData.blocks, values, changes));
  }

  return (
    <BottomSheet
      controller={sheet}
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      contentKey={form.values.id}
      onSave={saveAndClose}
      error={form.formError}
      errorAction={saveAndResolve && { label: t('editor.resolveOverlap'), onPress: saveAndResolve }}
      footer={
        isNew && (
          <Button
            variant="secondary"
            label={t('editor.saveAndAddNext')}
            onPress={form.hasChanges ? saveAndAddNext : () => guardPress(saveAndAddNext)}
          />
        )
      }
    >
      {!isNew && params.date !== undefined && (
        <Card surface="fieldSurface">
          <SkipRows
            appData={initialData}
            blockId={params.blockId}
            date={params.date}
            isDisabled={!form.values.weekdays.includes(getWeekday(params.date))}
            onSelect={saveAndSkip}
          />
        </Card>
      )}
      <SubjectField form={form} onSelect={changeSelection} />
      <ChildField form={form} onSelect={changeSelection} />
      <ScheduleFields form={form} allowsMultipleDays={isNew} />
      <DetailFields form={form} />
      {!isNew && <Button variant="dangerSecondary" icon="delete" label={t('common.delete')} onPress={deleteBlock} />}
    </BottomSheet>
  );
}

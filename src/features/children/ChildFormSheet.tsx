import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import type { ChildInput } from '@/domain/children';
import { findById } from '@/domain/collections';
import { CHILD_COLOR_KEYS, findLeastUsedColor } from '@/domain/palette';
import type { Child } from '@/domain/schemas';
import { findNameDuplicate, getNameKey } from '@/domain/text';
import { useForm } from '@/shared/forms/use-form';
import { useCascadeConfirmation } from '@/shared/hooks/use-cascade-confirmation';
import type { RootScreenProps } from '@/shared/navigation';
import { useTheme } from '@/shared/theme/theme-context';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Button } from '@/shared/ui/Button';
import { ColorPicker } from '@/shared/ui/ColorPicker';
import { useDialog } from '@/shared/ui/DialogProvider';
import { TextField } from '@/shared/ui/TextField';
import { useBottomSheet } from '@/shared/ui/use-bottom-sheet';
import { useActions, useInitialAppData } from '@/store/store-context';
import { ChildAvatar } from './ChildAvatar';

function createBlankChild(children: Child[]): ChildInput {
  return { id: createId(), name: '', colorKey: findLeastUsedColor(CHILD_COLOR_KEYS, children) };
}

export function ChildFormSheet({ navigation, route }: RootScreenProps<'ChildForm'>): ReactNode {
  const { t } = useTranslation();
  const { colors, childColors } = useTheme();
  const actions = useActions();
  const showDialog = useDialog();
  const confirmCascade = useCascadeConfirmation('children');
  const { children, settings } = useInitialAppData();
  const storedChild = findById(children, route.params?.childId);
  const form = useForm<ChildInput>(() => storedChild ?? createBlankChild(children));
  const sheet = useBottomSheet({ hasChanges: form.hasChanges });
  const { values } = form;

  async function confirmDuplicateName(): Promise<boolean> {
    const duplicate = findNameDuplicate(children, values);
    if (!duplicate || getNameKey(values.name) === getNameKey(storedChild?.name ?? '')) return true;
    return showDialog({
      title: t('children.duplicateTitle', { name: duplicate.name }),
      message: t('children.duplicateMessage'),
      confirmLabel: t('children.saveAnyway'),
    });
  }

  const saveChild = form.createSubmitHandler(async () => {
    if (!(await confirmDuplicateName())) return;
    await actions.saveChild(values);
    sheet.closeSheet(settings.onboarded ? undefined : () => navigation.replace('TimetableSettings'));
  });

  const deleteChild = form.createSubmitHandler(async () => {
    if (!storedChild || !(await confirmCascade(storedChild))) return;
    await actions.deleteChild(storedChild.id);
    sheet.closeSheet();
  });

  return (
    <BottomSheet
      controller={sheet}
      title={t(storedChild ? 'children.edit' : 'children.add')}
      onSave={saveChild}
      error={form.formError}
      footer={
        storedChild && (
          <Button variant="dangerSecondary" icon="delete" label={t('common.delete')} onPress={deleteChild} />
        )
      }
    >
      <ChildAvatar child={values} size="large" />
      <TextField
        label={t('common.name')}
        value={values.name}
        error={form.fieldErrors.name}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!storedChild}
        onChangeText={(name) => form.updateValues({ name })}
      />
      <ColorPicker
        colorKeys={CHILD_COLOR_KEYS}
        fills={childColors}
        checkColor={colors.white}
        value={values.colorKey}
        onChange={(colorKey) => form.updateValues({ colorKey })}
      />
    </BottomSheet>
  );
}

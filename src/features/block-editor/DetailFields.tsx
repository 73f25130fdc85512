import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockFormValues } from '@/domain/block-form';
import { hasReminder } from '@/domain/block-rules';
import type { LeadMin } from '@/domain/schemas';
import type { Form } from '@/shared/forms/use-form';
import { useErrorToast } from '@/shared/hooks/use-error-toast';
import { joinParts } from '@/shared/i18n/join-parts';
import { RowGroup } from '@/shared/ui/Card';
import { DisclosureRow } from '@/shared/ui/DisclosureRow';
import { Field } from '@/shared/ui/Field';
import { TextFieldRow } from '@/shared/ui/TextField';
import { useReminderStatus, useStores } from '@/store/store-context';
import { formatLead, LeadChips } from './LeadChips';
import { PickupPersonField } from './PickupPersonField';
import { ReminderWarnings } from './ReminderWarnings';

export function DetailFields({
  form: { values, fieldErrors, updateValues },
}: {
  form: Form<BlockFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { appStore, reminders } = useStores();
  const showErrorToast = useErrorToast();
  const isPermissionDenied = useReminderStatus((status) => status.isPermissionDenied);
  const [expandedRow, setExpandedRow] = useState<'reminder' | 'pickup' | null>(null);
  const toggleRow = (row: 'reminder' | 'pickup'): void => setExpandedRow(row === expandedRow ? null : row);

  function selectLead(field: 'reminderLeadMin' | 'pickupLeadMin', leadMin: LeadMin | null): void {
    updateValues({ [field]: leadMin });
    const { settings, blocks } = appStore.getState().appData;
    // A later reminder must not undo the user's choice to switch all of them off.
    const isFirstReminder = !settings.notificationPermissionRequested || !blocks.some(hasReminder);
    if (leadMin !== null && !settings.remindersEnabled && isFirstReminder)
      reminders.enableReminders().catch(showErrorToast);
  }

  function changePickupPerson(pickupPerson: string | null): void {
    updateValues({ pickupPerson });
    // The row may be open only because of the error that this edit clears.
    setExpandedRow('pickup');
  }

  return (
    <RowGroup>
      <TextFieldRow
        icon="location"
        label={t('editor.location')}
        value={values.location ?? ''}
        error={fieldErrors.location}
        onChangeText={(location) => updateValues({ location })}
      />
      <DisclosureRow
        icon="bell"
        label={t('editor.reminder')}
        value={formatLead(t, values.reminderLeadMin)}
        isExpanded={expandedRow === 'reminder' || isPermissionDenied}
        isDisabled={isPermissionDenied}
        onToggle={() => toggleRow('reminder')}
      >
        {!isPermissionDenied && (
          <LeadChips leadMin={values.reminderLeadMin} onSelect={(leadMin) => selectLead('reminderLeadMin', leadMin)} />
        )}
        {(isPermissionDenied || values.reminderLeadMin !== null) && <ReminderWarnings values={values} />}
      </DisclosureRow>
      <DisclosureRow
        icon="car"
        label={t('editor.pickup')}
        value={joinParts(
          [values.pickupPerson, values.pickupLeadMin !== null && formatLead(t, values.pickupLeadMin)],
          ' · ',
        )}
        isExpanded={expandedRow === 'pickup' || fieldErrors.pickupPerson !== undefined}
        onToggle={() => toggleRow('pickup')}
      >
        <PickupPersonField value={values.pickupPerson} error={fieldErrors.pickupPerson} onChange={changePickupPerson} />
        <Field label={t('editor.pickupReminder')}>
          <LeadChips
            leadMin={values.pickupLeadMin}
            isDisabled={isPermissionDenied}
            onSelect={(leadMin) => selectLead('pickupLeadMin', leadMin)}
          />
        </Field>
        {!isPermissionDenied && values.pickupLeadMin !== null && <ReminderWarnings values={values} />}
      </DisclosureRow>
      <TextFieldRow
        icon="note"
        label={t('editor.note')}
        value={values.note ?? ''}
        error={fieldErrors.note}
        multiline
        scrollEnabled={false}
        onChangeText={(note) => updateValues({ note })}
      />
    </RowGroup>
  );
}

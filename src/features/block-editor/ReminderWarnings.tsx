import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockFormValues } from '@/domain/block-form';
import { EMPTY_PLAN, planReminders, type ReminderPlan } from '@/domain/reminders/reminder-plan';
import { ReminderBanners } from '@/shared/components/ReminderBanners';
import { useNow } from '@/shared/hooks/ClockProvider';
import { useErrorToast } from '@/shared/hooks/use-error-toast';
import { Banner } from '@/shared/ui/Banner';
import { useAppData, useReminderStatus, useStores } from '@/store/store-context';

/** The plan as it would be after saving `values`, so that the reminder that passes the limit gets the warning. */
function useProjectedPlan(values: BlockFormValues): ReminderPlan {
  const now = useNow();
  const appData = useAppData((data) => data);
  const { id, timetableId, weekdays, startMin, endMin, reminderLeadMin, pickupLeadMin } = values;
  const otherBlocks = appData.blocks.filter((block) => block.id !== id);
  // The form's child and subject may not be stored yet. They do not affect the counts, so any stored block's will do.
  const [template] = otherBlocks;
  if (!template) return EMPTY_PLAN;
  const projectedBlocks = weekdays.map((weekday) => ({
    ...template,
    id: `${id}/${weekday}`,
    timetableId,
    weekday,
    startMin,
    endMin,
    reminderLeadMin,
    pickupLeadMin,
    excludedDates: [],
  }));
  return planReminders({ ...appData, blocks: [...otherBlocks, ...projectedBlocks] }, now);
}

export function ReminderWarnings({ values }: { values: BlockFormValues }): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useStores();
  const showErrorToast = useErrorToast();
  const remindersEnabled = useAppData((appData) => appData.settings.remindersEnabled);
  const isPermissionDenied = useReminderStatus((status) => status.isPermissionDenied);
  const projectedPlan = useProjectedPlan(values);
  const turnOnAction = {
    label: t('reminders.turnOn'),
    onPress: () => reminders.enableReminders().catch(showErrorToast),
  };

  return (
    <>
      {!remindersEnabled && !isPermissionDenied && (
        <Banner variant="warning" text={t('reminders.turnedOff')} action={turnOnAction} />
      )}
      <ReminderBanners counts={projectedPlan} />
    </>
  );
}

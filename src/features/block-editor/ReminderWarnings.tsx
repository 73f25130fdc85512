import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BlockFormValues } from '@/domain/block-form';
import { planReminders, type ReminderPlan } from '@/domain/reminders/reminder-plan';
import { ReminderBanners } from '@/shared/components/ReminderBanners';
import { useNow } from '@/shared/hooks/ClockProvider';
import { useErrorToast } from '@/shared/hooks/use-error-toast';
import { Banner } from '@/shared/ui/Banner';
import { ScrollTarget } from '@/shared/ui/SheetScrollView';
import { useAppData, useReminderStatus, useStores } from '@/store/store-context';

/** The plan as it would be after saving `values`, so that the reminder that passes the limit gets the warning. */
function useProjectedPlan(values: BlockFormValues): ReminderPlan {
  const now = useNow();
  const appData = useAppData((data) => data);
  const { id, timetableId, weekdays, startMin, endMin, reminderLeadMin, pickupLeadMin } = values;
  const otherBlocks = appData.blocks.filter((block) => block.id !== id);
  // The form's child and subject may not be stored yet. They do not affect the counts, so any stored block's will do.
  const projectedBlocks = otherBlocks.slice(0, 1).flatMap((template) =>
    weekdays.map((weekday) => ({
      ...template,
      id: `${id}/${weekday}`,
      timetableId,
      weekday,
      startMin,
      endMin,
      reminderLeadMin,
      pickupLeadMin,
      excludedDates: [],
    })),
  );
  return planReminders({ ...appData, blocks: [...otherBlocks, ...projectedBlocks] }, now);
}

interface ReminderWarningsProps {
  values: BlockFormValues;
  shouldScrollIntoView: boolean;
}

export function ReminderWarnings({ values, shouldScrollIntoView }: ReminderWarningsProps): ReactNode {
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
  const Container = shouldScrollIntoView ? ScrollTarget : View;

  return (
    <Container style={styles.warnings}>
      {!remindersEnabled && !isPermissionDenied && (
        <Banner variant="warning" text={t('reminders.turnedOff')} action={turnOnAction} />
      )}
      <ReminderBanners counts={projectedPlan} />
      {/* With the gap, this adds a bottom margin only while a banner is shown. */}
      <View />
    </Container>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: 8 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/services-context';
import { Banner } from '@/shared/ui/Banner';
import { useAppData, useReminderStatus } from '@/store/store-context';

interface ReminderCounts {
  requestedCount: number;
  scheduledCount: number;
}

/** Whatever keeps reminders from arriving on time. `counts` overrides those of the last sync. */
export function ReminderBanners({ counts }: { counts?: ReminderCounts }): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const remindersEnabled = useAppData((appData) => appData.settings.remindersEnabled);
  const status = useReminderStatus((reminderStatus) => reminderStatus);
  const { requestedCount, scheduledCount } = counts ?? status;
  const label = t('reminders.openSettings');

  if (status.isPermissionDenied) {
    const action = { label, onPress: () => notifier.openNotificationSettings() };
    return <Banner variant="warning" text={t('reminders.permissionDenied')} action={action} />;
  }
  if (!remindersEnabled) return null;
  return (
    <>
      {status.areExactAlarmsDenied && (
        <Banner
          variant="warning"
          text={t('reminders.exactAlarmsDenied')}
          action={{ label, onPress: () => notifier.openExactAlarmSettings() }}
        />
      )}
      {requestedCount > scheduledCount && (
        <Banner variant="warning" text={t('reminders.overLimit', { requestedCount, scheduledCount })} />
      )}
      {status.hasSchedulingError && (
        <Banner
          variant="warning"
          text={t('reminders.schedulingFailed')}
          detail={t('reminders.schedulingFailedDetail')}
        />
      )}
    </>
  );
}

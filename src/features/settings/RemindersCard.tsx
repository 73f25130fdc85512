import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findNextReminder } from '@/domain/reminders/reminder-plan';
import { useNow } from '@/shared/hooks/ClockProvider';
import { useErrorToast } from '@/shared/hooks/use-error-toast';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { formatReminderMessage } from '@/shared/i18n/reminder-text';
import { Card } from '@/shared/ui/Card';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { Text } from '@/shared/ui/Text';
import { useAppData, useReminderStatus, useStores } from '@/store/store-context';

function NextReminder(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const now = useNow();
  const appData = useAppData((data) => data);
  const reminder = findNextReminder(appData, now);

  if (!reminder) {
    return (
      <Text variant="caption" color="textSecondary" style={styles.nextReminder}>
        {t('reminders.noneUpcoming')}
      </Text>
    );
  }
  const date = reminder.date === now.date ? t('today.today') : formatDate(reminder.date, 'weekdayMonthDay');
  return (
    <View accessible style={styles.nextReminder}>
      <Text variant="caption" color="textSecondary">
        {t('reminders.next', { date, time: formatTime(reminder.minute) })}
      </Text>
      <Text>{formatReminderMessage(reminder.message, t, formatTime)}</Text>
    </View>
  );
}

export function RemindersCard(): ReactNode {
  const { t } = useTranslation();
  const { actions, reminders } = useStores();
  const showErrorToast = useErrorToast();
  const remindersEnabled = useAppData((appData) => appData.settings.remindersEnabled);
  const isPermissionDenied = useReminderStatus((status) => status.isPermissionDenied);
  const isOn = remindersEnabled && !isPermissionDenied;

  function setRemindersEnabled(isEnabled: boolean): void {
    if (isEnabled) reminders.enableReminders().catch(showErrorToast);
    else actions.updateSettings({ remindersEnabled: false }).catch(showErrorToast);
  }

  return (
    <Card>
      <SwitchRow
        label={t('reminders.title')}
        isOn={isOn}
        isDisabled={isPermissionDenied}
        onChange={setRemindersEnabled}
      />
      {isOn && <NextReminder />}
    </Card>
  );
}

const styles = StyleSheet.create({
  nextReminder: { paddingVertical: 12 },
});

import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { findById } from '@/domain/collections';
import { useToday } from '@/shared/hooks/ClockProvider';
import type { RootStackParamList, TodayParams } from '@/shared/navigation';
import { useToast } from '@/shared/ui/ToastProvider';
import { useReminderStatus, useStores } from '@/store/store-context';

/** Opens Today at the block of a pressed notification. An open form with changes asks before it is removed. */
export function usePressedReminder(navigationRef: NavigationContainerRef<RootStackParamList>): void {
  const { appStore, reminders } = useStores();
  const today = useToday();
  const pressedReminder = useReminderStatus((status) => status.pressedReminder);

  useEffect(() => {
    if (!pressedReminder) return;
    const { blockId, date } = pressedReminder;
    const blockExists = findById(appStore.getState().appData.blocks, blockId) !== undefined;
    const params: TodayParams = {
      childId: undefined,
      date: blockExists && date !== today ? date : undefined,
      highlight: blockExists ? { blockId, pressedAtMs: Date.now() } : undefined,
    };
    navigationRef.dispatch(StackActions.popTo('Home', { screen: 'Today', params }));
    reminders.clearPressedReminder();
  }, [appStore, navigationRef, pressedReminder, reminders, today]);
}

/** Shows a notice when scheduling begins to fail. Settings keeps a banner until it succeeds. */
export function useSchedulingErrorToast(): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const hasSchedulingError = useReminderStatus((status) => status.hasSchedulingError);

  useEffect(() => {
    if (hasSchedulingError)
      showToast({ text: t('reminders.schedulingFailed'), detail: t('reminders.schedulingFailedDetail') });
  }, [hasSchedulingError, showToast, t]);
}

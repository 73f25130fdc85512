import type { i18n } from 'i18next';
import type { Services } from '@/services/services-context';
import { createI18n } from '@/shared/i18n/i18n';
import { formatReminderMessage } from '@/shared/i18n/reminder-text';
import { createTimeFormatters } from '@/shared/i18n/time-formatters';
import { createActions } from '@/store/actions';
import { createAppStore } from '@/store/app-store';
import { createReminderController } from '@/store/reminders/reminder-controller';
import type { Stores } from '@/store/store-context';

export interface AppRuntime {
  services: Services;
  stores: Stores;
  i18n: i18n;
}

/** The composition root. It needs no rendering, since a background notification event loads the bundle without any. */
export function createAppRuntime(services: Services): AppRuntime {
  const { deviceLocale, notifier } = services;
  const i18n = createI18n(deviceLocale.getLanguageCodes());
  const appStore = createAppStore(services);
  const reminders = createReminderController({
    store: appStore,
    notifier,
    deviceLocale,
    createMessageFormatter: (use24h) => {
      const { formatTime } = createTimeFormatters(i18n.t, use24h);
      return (message) => formatReminderMessage(message, i18n.t, formatTime);
    },
    getChannelName: () => i18n.t('reminders.title'),
  });
  return { services, stores: { appStore, actions: createActions(appStore, deviceLocale), reminders }, i18n };
}

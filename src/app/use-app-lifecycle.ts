import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/services-context';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';
import { selectLanguage } from '@/shared/i18n/i18n';
import { useLoadStatus, useStores } from '@/store/store-context';

/** Loads the data behind the launch screen, and follows the device's language and reminders on each foreground. */
export function useAppLifecycle(): void {
  const { i18n } = useTranslation();
  const { deviceLocale, splashScreen } = useServices();
  const { appStore, reminders } = useStores();
  const isLoading = useLoadStatus() === 'loading';

  function handleForeground(): void {
    const language = selectLanguage(deviceLocale.getLanguageCodes());
    if (language !== i18n.language) void i18n.changeLanguage(language);
    void reminders.handleForeground();
  }
  useAppStateListener('active', handleForeground);

  const handleMount = useEffectEvent(() => {
    void appStore.loadAppData();
    handleForeground();
  });
  useEffect(() => handleMount(), []);

  useEffect(() => {
    if (!isLoading) void splashScreen.hide();
  }, [isLoading, splashScreen]);
}

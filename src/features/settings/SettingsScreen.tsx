import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderBanners } from '@/shared/components/ReminderBanners';
import { useDeleteAllData } from '@/shared/hooks/use-delete-all-data';
import type { TabScreenProps } from '@/shared/navigation';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { ScreenScrollView, TabScreen } from '@/shared/ui/Screen';
import { APP_VERSION } from './app-version';
import { BackupSection } from './BackupSection';
import { DisplaySection } from './DisplaySection';
import { RemindersCard } from './RemindersCard';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();
  return (
    <TabScreen title={t('tabs.Settings')}>
      <ScreenScrollView>
        <ReminderBanners />
        <RemindersCard />
        <DisplaySection />
        <BackupSection />
        <Card>
          <ListRow label={t('about.title')} value={APP_VERSION} onPress={() => navigation.navigate('About')} />
        </Card>
        <Card>
          <ListRow
            label={t('settings.deleteAll')}
            labelVariant="bodyStrong"
            isDestructive
            trailing={null}
            onPress={deleteAllData}
          />
        </Card>
      </ScreenScrollView>
    </TabScreen>
  );
}

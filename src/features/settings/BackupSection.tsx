import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/services-context';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useRestoreBackup } from '@/shared/hooks/use-restore-backup';
import { useSaveBackup } from '@/shared/hooks/use-save-backup';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { ListRow } from '@/shared/ui/ListRow';
import { getLocalDateAt } from '@/store/clock';
import { useAppData } from '@/store/store-context';
import { Section } from './Section';

export function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { deviceLocale } = useServices();
  const today = useToday();
  const saveBackup = useSaveBackup();
  const restoreBackup = useRestoreBackup();
  const lastBackupAt = useAppData((appData) => appData.settings.lastBackupAt);
  const lastBackupDate =
    lastBackupAt === null ? undefined : formatShortDate(getLocalDateAt(lastBackupAt, deviceLocale), today);

  return (
    <Section title={t('settings.yourData')} footnote={t('settings.privacy')}>
      <ListRow label={t('backup.save')} value={lastBackupDate} onPress={saveBackup} />
      <ListRow label={t('backup.restore')} onPress={restoreBackup} />
    </Section>
  );
}

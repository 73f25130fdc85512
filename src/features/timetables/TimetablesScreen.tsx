import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabScreenProps } from '@/shared/navigation';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { IconButton } from '@/shared/ui/IconButton';
import { ScreenScrollView, TabScreen } from '@/shared/ui/Screen';
import { useAppData } from '@/store/store-context';
import { BackupOffer } from './BackupOffer';
import { TimetableCard } from './TimetableCard';

export function TimetablesScreen({ navigation }: TabScreenProps<'Timetables'>): ReactNode {
  const { t } = useTranslation();
  const timetables = useAppData((appData) => appData.timetables);
  const addTimetable = (): void => navigation.navigate('TimetableSettings');

  return (
    <TabScreen
      title={t('tabs.Timetables')}
      action={<IconButton icon="add" variant="accent" label={t('timetables.add')} onPress={addTimetable} />}
    >
      <ScreenScrollView>
        {timetables.length === 0 && (
          <EmptyState illustration="blocks" title={t('timetables.emptyTitle')} message={t('timetables.emptyMessage')}>
            <Button icon="add" label={t('timetables.newTitle')} onPress={addTimetable} />
          </EmptyState>
        )}
        {timetables.map((timetable) => (
          <TimetableCard
            key={timetable.id}
            timetable={timetable}
            onOpen={() => navigation.navigate('Grid', { timetableId: timetable.id })}
            onOpenMenu={() => navigation.navigate('TimetableMenu', { timetableId: timetable.id })}
          />
        ))}
        <BackupOffer />
      </ScreenScrollView>
    </TabScreen>
  );
}

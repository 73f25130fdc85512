import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findById, getById } from '@/domain/collections';
import { createDraftAtMinute, createDraftInFreeHour } from '@/domain/drafts';
import type { ChildDay } from '@/domain/overlap';
import { sortWeekdays, type Weekday } from '@/domain/weekdays';
import { ChildFilter } from '@/shared/components/ChildFilter';
import { useToday } from '@/shared/hooks/ClockProvider';
import type { RootScreenProps } from '@/shared/navigation';
import { SCREEN_PADDING } from '@/shared/theme/metrics';
import { Banner } from '@/shared/ui/Banner';
import { IconButton } from '@/shared/ui/IconButton';
import { StackScreen } from '@/shared/ui/Screen';
import { useAppData, useStores, useTimetableBlocks } from '@/store/store-context';
import { AddBar } from './AddBar';
import { SelectionBar } from './SelectionBar';
import { TimetableGrid } from './TimetableGrid';
import { useChildFilter } from './use-child-filter';

export function GridScreen({ navigation, route }: RootScreenProps<'Grid'>): ReactNode {
  const { timetableId } = route.params;
  const { t } = useTranslation();
  const { appStore } = useStores();
  const today = useToday();
  const timetable = useAppData((appData) => getById(appData.timetables, timetableId));
  const children = useAppData((appData) => appData.children);
  const blocks = useTimetableBlocks(timetableId);
  const { filterChildId, setFilterChildId, visibleBlocks } = useChildFilter(blocks);
  const [selectedBlockId, setSelectedBlockId] = useState<string | null>(null);

  const selectedBlock = findById(visibleBlocks, selectedBlockId);
  const editBlock = (blockId: string): void => navigation.navigate('BlockEditor', { blockId });
  const openSettings = (): void => navigation.navigate('TimetableSettings', { timetableId });

  function getDraftDay(weekday: Weekday): ChildDay {
    return { timetableId, weekday, childId: filterChildId ?? timetable.defaultChildId ?? children[0]?.id ?? '' };
  }

  function handleSlotPress(weekday: Weekday, minute: number): void {
    if (selectedBlock) return setSelectedBlockId(null);
    const draft = createDraftAtMinute(appStore.getState().appData, getDraftDay(weekday), minute, today);
    navigation.navigate('BlockEditor', { draft });
  }

  function changeFilter(childId: string | null): void {
    setFilterChildId(childId);
    setSelectedBlockId(null);
  }

  function addBlock(): void {
    const { appData } = appStore.getState();
    const [firstWeekday = 1] = sortWeekdays(timetable.weekdays, appData.settings.weekStart);
    navigation.navigate('BlockEditor', { draft: createDraftInFreeHour(appData, getDraftDay(firstWeekday), today) });
  }

  return (
    <StackScreen
      title={timetable.name}
      actions={
        <>
          <IconButton
            icon="share"
            label={t('common.export')}
            onPress={() => navigation.navigate('Export', { timetableId, childId: filterChildId ?? undefined })}
          />
          <IconButton icon="tune" label={t('timetableSettings.title')} onPress={openSettings} />
        </>
      }
      floatingControls={
        selectedBlock ? (
          <SelectionBar block={selectedBlock} onEdit={() => editBlock(selectedBlock.id)} />
        ) : (
          <AddBar blockCount={visibleBlocks.length} onAdd={addBlock} />
        )
      }
    >
      {!timetable.isActive && (
        <View style={styles.banner}>
          <Banner
            variant="warning"
            text={t('grid.notInUse')}
            action={{ label: t('grid.changeUse'), onPress: openSettings }}
          />
        </View>
      )}
      {children.length > 0 && <ChildFilter options={children} selectedId={filterChildId} onSelect={changeFilter} />}
      <TimetableGrid
        timetable={timetable}
        blocks={visibleBlocks}
        selectedBlockId={selectedBlockId}
        onSelectBlock={setSelectedBlockId}
        onEditBlock={editBlock}
        onPressSlot={handleSlotPress}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
});

import type { ReactNode } from 'react';
import { getBlockDetails } from '@/domain/block-details';
import type { SkipInput } from '@/domain/blocks';
import { getById } from '@/domain/collections';
import { SkipRows } from '@/shared/components/SkipRows';
import { useErrorToast } from '@/shared/hooks/use-error-toast';
import { joinParts } from '@/shared/i18n/join-parts';
import type { RootScreenProps } from '@/shared/navigation';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { useBottomSheet } from '@/shared/ui/use-bottom-sheet';
import { useActions, useInitialAppData } from '@/store/store-context';

export function OccurrenceMenuSheet({ route }: RootScreenProps<'OccurrenceMenu'>): ReactNode {
  const { blockId, date } = route.params;
  const actions = useActions();
  const showErrorToast = useErrorToast();
  const sheet = useBottomSheet();
  const appData = useInitialAppData();
  const { child, subject } = getBlockDetails(appData, getById(appData.blocks, blockId));

  function setSkipped(input: SkipInput): void {
    actions.setBlocksSkipped(input).catch(showErrorToast);
    sheet.closeSheet();
  }

  return (
    <BottomSheet controller={sheet} title={joinParts([subject.name, child.name], ' · ')}>
      <SkipRows appData={appData} blockId={blockId} date={date} onSelect={setSkipped} />
    </BottomSheet>
  );
}

import isDeepEqual from 'fast-deep-equal';
import type { AppData } from '@/domain/schemas';

/** Sets every block's `notificationIds`, empty if it is not in `idsByBlockId`. Returns `appData` when none changes. */
export function setNotificationIds(appData: AppData, idsByBlockId: Map<string, string[]>): AppData {
  const blocks = appData.blocks.map((block) => {
    const notificationIds = [...(idsByBlockId.get(block.id) ?? [])].sort();
    return isDeepEqual(notificationIds, block.notificationIds) ? block : { ...block, notificationIds };
  });
  return blocks.every((block, index) => block === appData.blocks[index]) ? appData : { ...appData, blocks };
}

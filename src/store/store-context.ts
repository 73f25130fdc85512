import { createContext, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AppData, Block } from '@/domain/schemas';
import { useRequiredContext } from '@/services/use-required-context';
import type { Actions } from './actions';
import type { AppStore, LoadStatus } from './app-store';
import type { ReminderController, ReminderStatus } from './reminders/reminder-controller';

export interface Stores {
  appStore: AppStore;
  actions: Actions;
  reminders: ReminderController;
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

/** `selector` must return a stored value or a primitive. A new object on each call would render without end. */
export function useAppData<Selection>(selector: (appData: AppData) => Selection): Selection {
  return useStore(useStores().appStore, (state) => selector(state.appData));
}

/** The data as it was on mount. A sheet reads its record from it, since that may be deleted while the sheet closes. */
export function useInitialAppData(): AppData {
  const { appStore } = useStores();
  const [initialAppData] = useState(() => appStore.getState().appData);
  return initialAppData;
}

export function useLoadStatus(): LoadStatus {
  return useStore(useStores().appStore, (state) => state.loadStatus);
}

export function useActions(): Actions {
  return useStores().actions;
}

export function useReminderStatus<Selection>(selector: (status: ReminderStatus) => Selection): Selection {
  return useStore(useStores().reminders.status, selector);
}

/** Keeps its identity until one of the timetable's own blocks changes. */
export function useTimetableBlocks(timetableId: string): Block[] {
  return useAppData(useShallow((appData) => appData.blocks.filter((block) => block.timetableId === timetableId)));
}

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BlockDraft } from '@/domain/drafts';
import type { LocalDate } from '@/domain/local-date';

export interface TodayParams {
  /** Absent while the screen follows the current date. */
  date?: LocalDate;
  childId?: string;
  /** The block of a pressed notification. `pressedAtMs` distinguishes two presses for the same block. */
  highlight?: { blockId: string; pressedAtMs: number };
}

export type TabParamList = {
  Today: TodayParams | undefined;
  Timetables: undefined;
  Family: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  Grid: { timetableId: string };
  Export: { timetableId: string; childId?: string };
  About: undefined;
  Licenses: undefined;
  /** `date` is the occurrence from which the editor was opened. */
  BlockEditor: { blockId: string; date?: LocalDate } | { draft: BlockDraft };
  ChildForm: { childId: string } | undefined;
  SubjectForm: { subjectId: string } | undefined;
  TimetableSettings: { timetableId: string } | undefined;
  TimetableMenu: { timetableId: string };
  RenameTimetable: { timetableId: string };
  OccurrenceMenu: { blockId: string; date: LocalDate };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Home'>
>;

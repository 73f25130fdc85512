import type { ChildColorKey, SubjectColorKey } from '@/domain/palette';

type SchemePair = readonly [light: string, dark: string];

const TOKENS = {
  background: ['#FFFFFF', '#222222'],
  cardSurface: ['#F7F7F7', '#2B2B2B'],
  elevatedSurface: ['#FFFFFF', '#2B2B2B'],
  fieldSurface: ['#F2F2F2', '#3C3C3C'],
  segmentTrack: ['#EEEEF0', '#3C3C3C'],
  selectedSegment: ['#FFFFFF', '#5A5A5A'],
  switchTrack: ['#C4C4C4', '#5A5A5A'],
  text: ['#1A1A1A', '#FFFFFF'],
  textSecondary: ['#6B6A70', '#B3B3B3'],
  border: ['#EBEBED', '#3C3C3C'],
  tick: ['#F7F7F7', '#292929'],
  accent: ['#1BD0C8', '#58C1B7'],
  onAccent: ['#06302E', '#06302E'],
  accentText: ['#007C77', '#58C1B7'],
  accentSurface: ['#E3F8F6', '#1F3A38'],
  /** Accent text on a surface of the `text` color, such as a toast. */
  inverseAccentText: ['#58C1B7', '#007C77'],
  danger: ['#B92C3E', '#FF8A94'],
  dangerSurface: ['#FDECEE', '#42262A'],
  onDanger: ['#FFFFFF', '#222222'],
  warning: ['#7A4B00', '#FFD58A'],
  warningSurface: ['#FFF4DC', '#40341C'],
  white: ['#FFFFFF', '#FFFFFF'],
  backdrop: ['#00000066', '#00000066'],
  transparent: ['transparent', 'transparent'],
} satisfies Record<string, SchemePair>;

const CHILD_COLORS: Record<ChildColorKey, SchemePair> = {
  coral: ['#EF614B', '#EF614B'],
  ocean: ['#1E76D8', '#287EE1'],
  forest: ['#016B50', '#3A9174'],
  violet: ['#9452D9', '#9857DE'],
  amber: ['#C88300', '#C88300'],
  teal: ['#009BA8', '#009BA8'],
  berry: ['#CD3380', '#D33985'],
  indigo: ['#433DA4', '#6E6FDB'],
  olive: ['#6A9A29', '#6A9A29'],
  cocoa: ['#785039', '#9F745C'],
};

const SUBJECT_FILLS: Record<SubjectColorKey, SchemePair> = {
  blue: ['#C0DCFF', '#A4C0E5'],
  peach: ['#FFD2B2', '#E4B695'],
  mint: ['#BCF5DE', '#9EDAC2'],
  lavender: ['#DDD1FE', '#C2B6E3'],
  lemon: ['#FDF1A6', '#E2D586'],
  rose: ['#FFC9CC', '#E5ADB0'],
  sky: ['#BDF1FC', '#9FD5E1'],
  lime: ['#D0F0A8', '#B4D58A'],
  pink: ['#FDD0EF', '#E2B4D4'],
  sand: ['#EADEC6', '#CFC3AA'],
  sage: ['#C4DEC8', '#A8C3AD'],
  gray: ['#E2E5E9', '#C6C9CD'],
};

/** Each has a contrast of at least 6.7:1 on its fill, in both schemes. */
const SUBJECT_TEXTS: Record<SubjectColorKey, string> = {
  blue: '#123155',
  peach: '#4B2500',
  mint: '#003A2A',
  lavender: '#352653',
  lemon: '#383100',
  rose: '#511C23',
  sky: '#003740',
  lime: '#243701',
  pink: '#491E3E',
  sand: '#3B2E13',
  sage: '#1B3822',
  gray: '#2E3034',
};

export type ColorToken = keyof typeof TOKENS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorToken, string>;
  childColors: Record<ChildColorKey, string>;
  subjectFills: Record<SubjectColorKey, string>;
  subjectTexts: Record<SubjectColorKey, string>;
}

function selectScheme<Key extends string>(pairs: Record<Key, SchemePair>, isDark: boolean): Record<Key, string> {
  const entries = Object.entries<SchemePair>(pairs).map(([key, [light, dark]]) => [key, isDark ? dark : light]);
  return Object.fromEntries(entries);
}

function createTheme(isDark: boolean): Theme {
  return {
    isDark,
    colors: selectScheme(TOKENS, isDark),
    childColors: selectScheme(CHILD_COLORS, isDark),
    subjectFills: selectScheme(SUBJECT_FILLS, isDark),
    subjectTexts: SUBJECT_TEXTS,
  };
}

export const LIGHT_THEME = createTheme(false);
export const DARK_THEME = createTheme(true);

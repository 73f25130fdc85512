export const CHILD_COLOR_KEYS = [
  'coral',
  'ocean',
  'forest',
  'violet',
  'amber',
  'teal',
  'berry',
  'indigo',
  'olive',
  'cocoa',
] as const;
export type ChildColorKey = (typeof CHILD_COLOR_KEYS)[number];

export const SUBJECT_COLOR_KEYS = [
  'blue',
  'peach',
  'mint',
  'lavender',
  'lemon',
  'rose',
  'sky',
  'lime',
  'pink',
  'sand',
  'sage',
  'gray',
] as const;
export type SubjectColorKey = (typeof SUBJECT_COLOR_KEYS)[number];

/** The first of `colorKeys` that the fewest of `records` use. */
export function findLeastUsedColor<Key>(colorKeys: readonly Key[], records: { colorKey: Key }[]): Key {
  const countUses = (colorKey: Key): number => records.filter((record) => record.colorKey === colorKey).length;
  return colorKeys.reduce((bestKey, colorKey) => (countUses(colorKey) < countUses(bestKey) ? colorKey : bestKey));
}

import { utf8fromString } from '@exodus/bytes/utf8.js';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export function countCodePoints(text: string): number {
  return [...text].length;
}

export function countUtf8Bytes(text: string): number {
  return utf8fromString(text).length;
}

/** Shortens `text` to at most `maxLength` code points without splitting a grapheme cluster. */
export function truncateText(text: string, maxLength: number): string {
  let truncatedText = '';
  for (const grapheme of splitGraphemes(text)) {
    if (countCodePoints(truncatedText + grapheme) > maxLength) break;
    truncatedText += grapheme;
  }
  return truncatedText;
}

export function getInitial(name: string): string {
  const [firstGrapheme = ''] = splitGraphemes(name.trim());
  return firstGrapheme.toUpperCase();
}

/** Names with equal keys are duplicates: the key ignores case, spacing and Unicode composition. */
export function getNameKey(name: string): string {
  return name.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase();
}

export function findByName<Item extends { name: string }>(items: Item[], name: string): Item | undefined {
  const nameKey = getNameKey(name);
  return items.find((item) => getNameKey(item.name) === nameKey);
}

/** Another record, with a different id, that has the name of `candidate`. */
export function findNameDuplicate<Item extends { id: string; name: string }>(
  items: Item[],
  candidate: { id: string; name: string },
): Item | undefined {
  return findByName(
    items.filter((item) => item.id !== candidate.id),
    candidate.name,
  );
}

const nameCollator = new Intl.Collator(undefined, { numeric: true });

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => nameCollator.compare(first.name, second.name));
}

import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Child } from '@/domain/schemas';
import { getInitial } from '@/domain/text';
import { isHangulSyllable } from '@/domain/text-layout';

export interface LabeledChild extends Child {
  /** Replaces `name` in a small block. */
  abbreviation: string;
}

function getWordInitials(name: string): string {
  return name.split(/\s+/, 2).map(getInitial).join('');
}

/** Korean siblings share the leading family name, so the last two syllables distinguish them. */
function getTwoGraphemes(name: string): string {
  const graphemes = [...splitGraphemes(name)];
  return (graphemes.every(isHangulSyllable) ? graphemes.slice(-2) : graphemes.slice(0, 2)).join('');
}

const ABBREVIATORS = [getInitial, getTwoGraphemes, getWordInitials];

/** Labels that identify each child without color. Names that no abbreviation distinguishes are numbered. */
export function labelChildren(children: Child[]): LabeledChild[] {
  const initials = children.map((child) => getInitial(child.name));
  return children.map((child, childIndex) => {
    const group = children.filter((_, index) => initials[index] === initials[childIndex]);
    const abbreviateName = ABBREVIATORS.find(
      (candidate) => new Set(group.map(({ name }) => candidate(name).toUpperCase())).size === group.length,
    );
    if (abbreviateName) return { ...child, abbreviation: abbreviateName(child.name) };
    const ordinal = group.indexOf(child) + 1;
    return { ...child, name: `${child.name} ${ordinal}`, abbreviation: `${initials[childIndex]}${ordinal}` };
  });
}

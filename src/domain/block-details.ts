import { getById } from './collections';
import type { AppData, Block, Child, Subject } from './schemas';

/** A block with the records that it refers to. */
export interface BlockDetails {
  block: Block;
  child: Child;
  subject: Subject;
}

export function getBlockDetails(
  { children, subjects }: Pick<AppData, 'children' | 'subjects'>,
  block: Block,
): BlockDetails {
  return { block, child: getById(children, block.childId), subject: getById(subjects, block.subjectId) };
}

/** The `children` that have one of `blocks`, in their own order. */
export function listChildrenOfBlocks(children: Child[], blocks: Block[]): Child[] {
  const childIds = new Set(blocks.map((block) => block.childId));
  return children.filter((child) => childIds.has(child.id));
}

import { compareByStart, type TimeRange } from './time';

interface ChildRange extends TimeRange {
  childId: string;
}

export interface LaneAssignment<Item> {
  block: Item;
  laneIndex: number;
  laneCount: number;
}

/** Consecutive blocks of one child within a cluster. They share one lane. */
interface Sequence<Item> {
  childIndex: number;
  endMin: number;
  laneIndex: number;
  assignments: LaneAssignment<Item>[];
  /** The overlapping sequences that must be drawn to the left of this one. */
  predecessors: Sequence<Item>[];
}

function addToCluster<Item extends ChildRange>(
  cluster: Sequence<Item>[],
  assignment: LaneAssignment<Item>,
  childIndex: number,
): void {
  const { startMin, endMin } = assignment.block;
  // A child has a second sequence only where blocks of two timetables overlap on a combined sheet.
  let sequence = cluster.find((candidate) => candidate.childIndex === childIndex && candidate.endMin <= startMin);
  if (!sequence) {
    sequence = { childIndex, endMin: startMin, laneIndex: 0, assignments: [], predecessors: [] };
    cluster.push(sequence);
    cluster.sort((first, second) => first.childIndex - second.childIndex);
  }
  let isLeftOfSequence = true;
  for (const other of cluster) {
    if (other === sequence) isLeftOfSequence = false;
    if (other.endMin <= startMin) continue;
    if (isLeftOfSequence) sequence.predecessors.push(other);
    else other.predecessors.push(sequence);
  }
  sequence.endMin = endMin;
  sequence.assignments.push(assignment);
}

function resolveCluster<Item>(cluster: Sequence<Item>[]): void {
  let laneCount = 1;
  for (const sequence of cluster) {
    for (const predecessor of sequence.predecessors) {
      sequence.laneIndex = Math.max(sequence.laneIndex, predecessor.laneIndex + 1);
    }
    laneCount = Math.max(laneCount, sequence.laneIndex + 1);
  }
  for (const sequence of cluster) {
    for (const assignment of sequence.assignments) {
      assignment.laneIndex = sequence.laneIndex;
      assignment.laneCount = laneCount;
    }
  }
}

/**
 * Splits a day column into lanes so that no block covers another. Blocks connected by overlaps form a cluster with
 * one `laneCount`. Overlapping children are placed in `childIds` order. The result is in time order.
 */
export function assignLanes<Item extends ChildRange>(dayBlocks: Item[], childIds: string[]): LaneAssignment<Item>[] {
  const assignments = [...dayBlocks].sort(compareByStart).map((block) => ({ block, laneIndex: 0, laneCount: 1 }));
  let cluster: Sequence<Item>[] = [];
  let clusterEndMin = 0;
  for (const assignment of assignments) {
    const { startMin, endMin, childId } = assignment.block;
    if (startMin >= clusterEndMin) {
      resolveCluster(cluster);
      cluster = [];
    }
    addToCluster(cluster, assignment, childIds.indexOf(childId));
    clusterEndMin = Math.max(clusterEndMin, endMin);
  }
  resolveCluster(cluster);
  return assignments;
}

import { compareByStart, type TimeRange } from './time';

interface ChildRange extends TimeRange {
  childId: string;
}

export interface LaneAssignment<Item> {
  block: Item;
  laneIndex: number;
  laneCount: number;
}

type Assignments = LaneAssignment<ChildRange>[];

/** Both lists are in time order, so one pass over each finds any overlap. */
function isLaneOccupied(lane: TimeRange[] | undefined, assignments: Assignments): boolean {
  let rangeIndex = 0;
  let assignmentIndex = 0;
  while (true) {
    const range = lane?.[rangeIndex];
    const block = assignments[assignmentIndex]?.block;
    if (!range || !block) return false;
    if (range.endMin <= block.startMin) rangeIndex += 1;
    else if (block.endMin <= range.startMin) assignmentIndex += 1;
    else return true;
  }
}

/** Puts one child's blocks, given in time order, in the lane after the last one that any of them overlaps. */
function addChildToLanes(lanes: TimeRange[][], childAssignments: Assignments): void {
  let laneIndex = lanes.length;
  while (laneIndex > 0 && !isLaneOccupied(lanes[laneIndex - 1], childAssignments)) laneIndex -= 1;
  const isLaneShared = laneIndex < lanes.length;
  const lane = (lanes[laneIndex] ??= []);

  // A child's own blocks overlap only on a sheet that combines timetables.
  const overlappingAssignments: Assignments = [];
  let previousEndMin = 0;
  childAssignments.forEach((assignment) => {
    if (assignment.block.startMin < previousEndMin) {
      overlappingAssignments.push(assignment);
    } else {
      assignment.laneIndex = laneIndex;
      lane.push(assignment.block);
      previousEndMin = assignment.block.endMin;
    }
  });
  if (isLaneShared) lane.sort(compareByStart);
  if (overlappingAssignments.length > 0) addChildToLanes(lanes, overlappingAssignments);
}

function layOutCluster(cluster: Assignments, childIds: string[]): void {
  const lanes: TimeRange[][] = [];
  // Sparse: forEach skips the children who have no block in the cluster.
  const assignmentsByChildIndex: Assignments[] = [];
  cluster.forEach((assignment) => {
    (assignmentsByChildIndex[childIds.indexOf(assignment.block.childId)] ??= []).push(assignment);
  });
  assignmentsByChildIndex.forEach((childAssignments) => addChildToLanes(lanes, childAssignments));
  cluster.forEach((assignment) => {
    assignment.laneCount = lanes.length;
  });
}

/**
 * Splits a day column into lanes so that no block covers another. Blocks connected by overlaps form a cluster with
 * one `laneCount`. `childIds` lists every block's child, in lane order. The result is in time order.
 */
export function assignLanes<Item extends ChildRange>(dayBlocks: Item[], childIds: string[]): LaneAssignment<Item>[] {
  const assignments = [...dayBlocks].sort(compareByStart).map((block) => ({ block, laneIndex: 0, laneCount: 1 }));
  let clusterStartIndex = 0;
  let clusterEndMin = 0;
  assignments.forEach(({ block }, index) => {
    if (block.endMin > clusterEndMin) clusterEndMin = block.endMin;
    const next = assignments[index + 1];
    if (next && next.block.startMin < clusterEndMin) return;
    if (index > clusterStartIndex) layOutCluster(assignments.slice(clusterStartIndex, index + 1), childIds);
    clusterStartIndex = index + 1;
  });
  return assignments;
}

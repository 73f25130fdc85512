import isDeepEqual from 'fast-deep-equal';
import { addLocalDays, getWeekday } from '@/domain/local-date';
import { isTimetableRunning } from '@/domain/run-dates';
import { createSeededStorage, launchStore } from '@test/support/launch-store';
import {
  createRandomSource,
  DATE_SPAN_DAYS,
  OPERATION_DATE,
  runRandomOperation,
} from '@test/support/random-operations';

/** Every date on which a generated timetable can change, and one more week. */
const CALENDAR = Array.from({ length: DATE_SPAN_DAYS + 7 }, (_, index) => addLocalDays(OPERATION_DATE, index)).map(
  (date) => ({ date, weekday: getWeekday(date) }),
);

function listUnsavedKeys(appData, storage) {
  return Object.keys(appData).filter((key) => !isDeepEqual(appData[key], JSON.parse(storage.backend.getItem(key))));
}

function listDanglingIds({ children, subjects, timetables, blocks, settings }) {
  const ids = new Set([...children, ...subjects, ...timetables].map(({ id }) => id));
  return [
    settings.lastSubjectId,
    ...timetables.map(({ defaultChildId }) => defaultChildId),
    ...blocks.flatMap(({ childId, subjectId, timetableId }) => [childId, subjectId, timetableId]),
  ].filter((id) => id !== null && !ids.has(id));
}

/** Compares every pair of blocks on every date, so that it shares no shortcut with the code under test. */
function listOverlappingBlocks({ blocks, timetables }) {
  const isRunning = (block, date) =>
    isTimetableRunning(
      timetables.find(({ id }) => id === block.timetableId),
      date,
    );
  const haveCommonDate = (first, second) =>
    CALENDAR.some(
      ({ date, weekday }) => weekday === first.weekday && isRunning(first, date) && isRunning(second, date),
    );
  const areOverlapping = (first, second) =>
    first.childId === second.childId &&
    first.weekday === second.weekday &&
    Math.max(first.startMin, second.startMin) < Math.min(first.endMin, second.endMin) &&
    (first.timetableId === second.timetableId || haveCommonDate(first, second));
  return blocks.filter((block) => blocks.some((other) => other !== block && areOverlapping(block, other)));
}

beforeEach(() => jest.useFakeTimers({ now: new Date(OPERATION_DATE) }));
afterEach(() => jest.useRealTimers());

it('keeps its invariants through 10,000 random operations with write failures and relaunches', async () => {
  const random = createRandomSource(1);
  const storage = createSeededStorage();
  let { store, actions } = await launchStore(storage);
  let successCount = 0;

  for (let operationIndex = 0; operationIndex < 10_000; operationIndex += 1) {
    const previousData = store.getState().appData;
    if (random.pickInteger(25) === 0) {
      ({ store, actions } = await launchStore(storage));
      expect(store.getState()).toEqual({ loadStatus: 'ready', appData: previousData, editCount: 0 });
    }
    storage.shouldFailWrites = random.pickInteger(12) === 0;

    try {
      await runRandomOperation(actions, previousData, random);
      successCount += 1;
    } catch (error) {
      expect(error.message).toMatch(/^(Validation|setMany) failed/);
      expect(isDeepEqual(store.getState().appData, previousData)).toBe(true);
    }

    const { appData } = store.getState();
    const violations = [
      ...listUnsavedKeys(appData, storage),
      ...listDanglingIds(appData),
      ...listOverlappingBlocks(appData),
    ];
    expect({ operationIndex, violations }).toEqual({ operationIndex, violations: [] });
  }

  expect(successCount).toBeGreaterThan(7000);
});

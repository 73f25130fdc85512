import { act, renderHook } from '@testing-library/react-native';
import { StoresContext, useInitialAppData, useTimetableBlocks } from '@/store/store-context';
import { createBlockFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { createSeededStorage, launchStore } from '@test/support/launch-store';

async function renderStoreHook(useHook) {
  const timetables = [createTimetableFixture(), createTimetableFixture({ id: 'academy' })];
  const blocks = timetables.map(({ id }) => createBlockFixture({ id: `${id}-block`, timetableId: id }));
  const { store, actions } = await launchStore(createSeededStorage({ timetables, blocks }));
  const wrapper = ({ children }) => <StoresContext value={{ appStore: store }}>{children}</StoresContext>;
  return { actions, ...renderHook(useHook, { wrapper }) };
}

describe('useTimetableBlocks', () => {
  it('updates when a block of the timetable is deleted', async () => {
    const { actions, result } = await renderStoreHook(() => useTimetableBlocks('term'));

    await act(() => actions.deleteBlock('term-block'));

    expect(result.current).toEqual([]);
  });

  it('keeps its identity when a block of another timetable is deleted', async () => {
    const { actions, result } = await renderStoreHook(() => useTimetableBlocks('term'));
    const initialBlocks = result.current;

    await act(() => actions.deleteBlock('academy-block'));

    expect(result.current).toBe(initialBlocks);
  });
});

describe('useInitialAppData', () => {
  it('still has a block that is deleted after mount', async () => {
    const { actions, result, rerender } = await renderStoreHook(useInitialAppData);

    await actions.deleteBlock('term-block');
    rerender();

    expect(result.current.blocks).toHaveLength(2);
  });
});

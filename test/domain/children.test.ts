import { deleteChild, saveChild } from '@/domain/children';
import {
  createAppDataFixture,
  createBlockFixture,
  createSettingsFixture,
  createTimetableFixture,
} from '@dev/fixtures/builders';
import { createContextFixture } from '@test/support/update-context';

const JUN = { id: 'jun', name: 'Jun', colorKey: 'forest' };

describe('saveChild', () => {
  it('appends a new child with a trimmed name and the current timestamp', () => {
    const { children } = saveChild(createAppDataFixture(), { ...JUN, name: ' Jun ' }, createContextFixture());

    expect(children[2]).toEqual({ ...JUN, createdAt: '2027-01-12T15:24:00.000Z' });
  });

  it('keeps the index and createdAt of an edited child', () => {
    const { children } = saveChild(createAppDataFixture(), { ...JUN, id: 'mia' }, createContextFixture());

    expect(children).toMatchObject([{ name: 'Jun', createdAt: '2027-01-01T00:00:00.000Z' }, { name: 'Leo' }]);
  });

  it('accepts a second child named Mia', () => {
    const { children } = saveChild(createAppDataFixture(), { ...JUN, name: 'Mia' }, createContextFixture());

    expect(children.map((child) => child.name)).toEqual(['Mia', 'Leo', 'Mia']);
  });

  it('sets onboarded', () => {
    const appData = createAppDataFixture({ settings: createSettingsFixture({ onboarded: false }) });

    expect(saveChild(appData, JUN, createContextFixture()).settings.onboarded).toBe(true);
  });
});

describe('deleteChild', () => {
  it('removes the child and only its blocks', () => {
    const blocks = ['mia', 'leo'].map((childId) => createBlockFixture({ id: childId, childId }));

    const appData = deleteChild(createAppDataFixture({ blocks }), 'mia');

    expect(appData).toMatchObject({ children: [{ id: 'leo' }], blocks: [{ childId: 'leo' }] });
  });

  it('clears only the defaultChildId that refers to it', () => {
    const timetables = ['mia', 'leo'].map((id) => createTimetableFixture({ id, defaultChildId: id }));

    const appData = deleteChild(createAppDataFixture({ timetables }), 'mia');

    expect(appData.timetables).toMatchObject([{ defaultChildId: null }, { defaultChildId: 'leo' }]);
  });
});

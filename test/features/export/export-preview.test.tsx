import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSettingsFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { advanceTime, openTab, pressButton, pressControl, renderApp } from '@test/support/render-app';
import { getPreview, LEO_ART, listSheetTexts, MIA_MATH, renderExport, renderGrid } from './render-export';

const TWELVE_HOUR_DATA = { settings: createSettingsFixture({ use24h: false }) };

it('opens from the menu of a timetable', async () => {
  await renderApp({ data: { blocks: [MIA_MATH] } });
  await openTab('Timetables');
  await pressButton(/^More.*Spring term/);

  await pressButton('Export');

  expect(getPreview()).toHaveAccessibleName('Preview of Spring term, Mia, 1 class');
});

it('starts with the child that the grid is filtered to', async () => {
  await renderGrid();
  await pressControl('radio', 'Leo');

  await pressButton('Export');

  expect(getPreview()).toHaveAccessibleName('Preview of Spring term, Leo, 1 class');
});

it('shows only the selected child in the blocks and legends', async () => {
  await renderExport({ data: { timetables: [createTimetableFixture({ weekdays: [2] })] } });

  await pressControl('radio', 'Leo');

  expect(listSheetTexts()).toEqual(['Spring term', 'Leo', 'Tuesday', '15:00', '16:00', 'Art', '15:30–16:00', 'Art']);
});

it('shows who picks up', async () => {
  await renderExport();

  expect(listSheetTexts()).toContainEqual(expect.stringContaining('Pickup: Dad'));
});

it('shows an empty timetable as a blank grid', async () => {
  await renderExport({ data: { blocks: [], timetables: [createTimetableFixture({ weekdays: [1], dayEndMin: 600 })] } });

  expect(listSheetTexts()).toEqual(['Spring term', 'Monday', '08:00', '09:00', '10:00']);
  expect(screen.getByText('A4 landscape · Print it and fill it in')).toBeOnTheScreen();
});

it('shows 12-hour times when use24h is false', async () => {
  await renderExport({ data: TWELVE_HOUR_DATA });

  expect(listSheetTexts()).toEqual(expect.arrayContaining(['12:00 PM', '3:30–4:00 PM']));
});

it('shows Korean weekdays, times and pickups on a Korean device', async () => {
  await renderExport({
    data: TWELVE_HOUR_DATA,
    configure: ({ deviceLocale }) => (deviceLocale.languageCodes = ['ko']),
  });

  expect(listSheetTexts()).toEqual(
    expect.arrayContaining(['화요일', '오후 3:30–4:00', expect.stringContaining('픽업: Dad')]),
  );
});

it('lays the sheet out at the zoomed size after a double tap', async () => {
  await renderExport();

  await act(async () => fireGestureHandler(getByGestureTestId('zoom-double-tap'), [{ x: 100, y: 300 }]));
  await advanceTime(0);

  expect(screen.getByTestId('zoom-raster')).toHaveStyle({ width: 1188, height: 840 });
});

describe('Whole family', () => {
  function renderTwoTimetables(clubsOverrides) {
    const clubs = createTimetableFixture({ id: 'clubs', name: 'Clubs', ...clubsOverrides });
    const blocks = [MIA_MATH, { ...LEO_ART, timetableId: 'clubs' }];
    return renderExport({ data: { timetables: [createTimetableFixture(), clubs], blocks } });
  }

  it('is not offered when the other timetable is not in use', async () => {
    await renderTwoTimetables({ isActive: false });

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('combines the running timetables', async () => {
    await renderTwoTimetables();

    await pressControl('switch', 'Whole family');

    expect(getPreview()).toHaveAccessibleName('Preview of Our week, Mia, Leo, 2 classes');
  });

  it('clears the child filter when it is turned off', async () => {
    await renderTwoTimetables();
    await pressControl('switch', 'Whole family');
    await pressControl('radio', 'Leo');

    await pressControl('switch', 'Whole family');

    expect(getPreview()).toHaveAccessibleName('Preview of Spring term, Mia, 1 class');
  });
});

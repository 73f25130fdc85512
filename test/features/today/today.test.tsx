import { screen } from '@testing-library/react-native';
import { createBlockFixture, createTimetableFixture } from '@dev/fixtures/builders';
import { advanceTime, pressButton, pressControl, renderApp, setAppState } from '@test/support/render-app';

const MATH = createBlockFixture({ id: 'math' });
const LEO_ART = createBlockFixture({ id: 'art', childId: 'leo', subjectId: 'art', time: '09:30-10:30' });

function listRowIds() {
  return screen.queryAllByTestId(/^today-row-/).map((row) => row.props.testID.replace('today-row-', ''));
}

it("acceptance 8: lists Tuesday's blocks in time order", async () => {
  const blocks = ['14:00-15:00', '08:00-09:00', '10:00-11:00'].map((time) => createBlockFixture({ id: time, time }));

  await renderApp({ data: { blocks: [...blocks, createBlockFixture({ id: 'monday', weekday: 1 })] } });

  expect(listRowIds()).toEqual(['08:00-09:00', '10:00-11:00', '14:00-15:00']);
});

it('shows the times, subject, child, location and pickup person in a row', async () => {
  await renderApp({ data: { blocks: [{ ...MATH, location: 'Room 3', pickupPerson: 'Grandma' }] } });

  expect(screen.getByTestId('today-row-math')).toHaveTextContent(/09:00.*10:00.*Math.*Mia.*Room 3.*Grandma picks up/);
});

it('marks each running block with Now and its remaining time', async () => {
  await renderApp({ data: { blocks: [MATH, LEO_ART] }, now: '2027-01-12T09:45:00Z' });

  expect(screen.getByTestId('today-row-math')).toHaveTextContent(/Now.*15 min left/);
  expect(screen.getByTestId('today-row-art')).toHaveTextContent(/Now.*45 min left/);
});

it('shows the wait for the next block only', async () => {
  await renderApp({ data: { blocks: [MATH, LEO_ART] }, now: '2027-01-12T08:44:00Z' });

  expect(screen.getByText(/^in /)).toHaveTextContent('in 16 min');
});

it('marks a block as finished at the minute of its end', async () => {
  await renderApp({ data: { blocks: [MATH] }, now: '2027-01-12T09:59:30Z' });

  await advanceTime(30_000);

  expect(screen.getByTestId('today-row-math')).toHaveAccessibleName('Math, Mia, 09:00 to 10:00, Finished');
});

it('says when each child finishes', async () => {
  await renderApp({ data: { blocks: [MATH, LEO_ART] } });

  expect(screen.getAllByText(/finishes/).map((text) => text.props.children)).toEqual([
    'Mia finishes 10:00',
    'Leo finishes 10:30',
  ]);
});

it("shows only the filtered child's blocks", async () => {
  await renderApp({ data: { blocks: [MATH, LEO_ART] } });

  await pressControl('radio', 'Leo');

  expect(listRowIds()).toEqual(['art']);
});

it('shows the empty state when the only timetable is not in use', async () => {
  await renderApp({ data: { blocks: [MATH], timetables: [createTimetableFixture({ isActive: false })] } });

  expect(screen.getByText('Nothing scheduled today')).toBeOnTheScreen();
});

it('opens Timetables from the empty state', async () => {
  await renderApp();

  await pressButton('Go to Timetables');

  expect(screen.getByRole('heading', { name: 'Timetables' })).toBeOnTheScreen();
});

it('opens the editor when a row is pressed', async () => {
  await renderApp({ data: { blocks: [MATH] } });

  await pressButton(/^Math/);

  expect(screen.getByRole('heading', { name: 'Edit class' })).toBeOnTheScreen();
});

it('changes to the next day at midnight', async () => {
  await renderApp({ data: { blocks: [MATH] }, now: '2027-01-11T23:59:30Z' });

  await advanceTime(30_000);

  expect(listRowIds()).toEqual(['math']);
});

it('shows Tuesday after a background from Monday 23:50 to Tuesday 07:00 in Asia/Seoul', async () => {
  await renderApp({
    now: '2027-01-11T23:50:00+09:00',
    configure: ({ deviceLocale }) => (deviceLocale.timeZone = 'Asia/Seoul'),
  });
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-12T07:00:00+09:00'));

  await setAppState('active');

  expect(screen.getByText('Tuesday, January 12')).toBeOnTheScreen();
});

it('names the day off on which a timetable does not run', async () => {
  const excludedDateRanges = [{ startDate: '2027-01-11', endDate: '2027-01-15', label: 'Winter break' }];

  await renderApp({ data: { blocks: [MATH], timetables: [createTimetableFixture({ excludedDateRanges })] } });

  expect(screen.getByText('Winter break')).toBeOnTheScreen();
});

it('changes from the term to the vacation and back as the clock advances', async () => {
  const vacationDates = { startDate: '2027-01-18', endDate: '2027-01-24' };
  const timetables = [
    createTimetableFixture({ excludedDateRanges: [{ ...vacationDates, label: '' }] }),
    createTimetableFixture({ id: 'vacation', ...vacationDates }),
  ];
  await renderApp({
    data: { timetables, blocks: [MATH, createBlockFixture({ id: 'camp', timetableId: 'vacation' })] },
  });
  const rowIdsByWeek = [];

  for (const date of ['2027-01-12', '2027-01-19', '2027-01-26']) {
    jest.setSystemTime(new Date(`${date}T08:00:00Z`));
    await setAppState('active');
    rowIdsByWeek.push(listRowIds());
  }

  expect(rowIdsByWeek).toEqual([['math'], ['camp'], ['math']]);
});

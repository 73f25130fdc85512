import { screen } from '@testing-library/react-native';
import { createBlockFixture } from '@dev/fixtures/builders';
import { dispatchEvent, enterText, pressButton, readStored, renderApp } from '@test/support/render-app';

const BLOCKS = [
  createBlockFixture(),
  createBlockFixture({ id: 'later', time: '11:00-12:00' }),
  createBlockFixture({ id: 'sibling', childId: 'leo' }),
];

function dispatchRowEvent(eventName) {
  return dispatchEvent(screen.getByTestId('today-row-block'), eventName);
}

function listExcludedDates(storage) {
  return readStored(storage, 'blocks').map((block) => block.excludedDates);
}

it('skips only the long-pressed class, on that date', async () => {
  const { storage } = await renderApp({ data: { blocks: BLOCKS } });
  await dispatchRowEvent('longPress');

  await pressButton('Skip on January 12');

  expect(listExcludedDates(storage)).toEqual([['2027-01-12'], [], []]);
});

it("skips all of the child's classes but not a sibling's", async () => {
  const { storage } = await renderApp({ data: { blocks: BLOCKS } });
  await dispatchRowEvent('longPress');

  await pressButton("Skip all of Mia's classes on January 12");

  expect(listExcludedDates(storage)).toEqual([['2027-01-12'], ['2027-01-12'], []]);
});

it('keeps a skipped row, marked as skipped', async () => {
  await renderApp({ data: { blocks: [createBlockFixture({ excludedDates: ['2027-01-12'] })] } });

  expect(screen.getByTestId('today-row-block')).toHaveTextContent(/Math.*Skipped/);
});

it('restores a skipped class and keeps its other skipped dates', async () => {
  const { storage } = await renderApp({
    data: { blocks: [createBlockFixture({ excludedDates: ['2027-01-12', '2027-01-19'] })] },
  });
  await dispatchRowEvent('longPress');

  await pressButton('Restore on January 12');

  expect(listExcludedDates(storage)).toEqual([['2027-01-19']]);
});

it('keeps the typed changes when a class is skipped from the editor', async () => {
  const { storage } = await renderApp({ data: { blocks: BLOCKS } });
  await dispatchRowEvent('press');
  enterText('Note', 'Ask for homework');

  await pressButton('Skip on January 12');

  expect(readStored(storage, 'blocks')[0]).toMatchObject({ note: 'Ask for homework', excludedDates: ['2027-01-12'] });
});

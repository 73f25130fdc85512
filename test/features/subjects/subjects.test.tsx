import { screen } from '@testing-library/react-native';
import { createBlockFixture } from '@dev/fixtures/builders';
import { enterText, openTab, pressButton, pressControl, readStored, renderApp } from '@test/support/render-app';

const MATH_BLOCKS = [1, 2, 3].map((weekday) => createBlockFixture({ id: `math-${weekday}`, weekday }));

async function renderSubjects(data) {
  const services = await renderApp({ data });
  await openTab('Children & Subjects');
  await pressControl('radio', 'Subjects');
  return services;
}

it('stores a changed name and color', async () => {
  const { storage } = await renderSubjects();
  await pressButton('Math');
  enterText('Name', 'Algebra');
  await pressControl('radio', 'Sage');

  await pressButton('Save');

  expect(readStored(storage, 'subjects')[0]).toMatchObject({ id: 'math', name: 'Algebra', colorKey: 'sage' });
});

it('refuses a name that differs from another subject only in case', async () => {
  await renderSubjects();
  await pressButton('Add subject');
  enterText('Name', 'MATH');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have a subject called Math');
});

it('acceptance 12: deleting a subject deletes its 3 blocks after confirmation', async () => {
  const { storage } = await renderSubjects({ blocks: MATH_BLOCKS });
  await pressButton('Math');
  await pressButton('Delete');
  expect(screen.getByText('Its 3 classes in Spring term will be deleted too.')).toBeOnTheScreen();

  await pressButton('Delete');

  expect(screen.queryByText('Math')).toBeNull();
  expect(readStored(storage, 'blocks')).toEqual([]);
});

it('writes nothing when the deletion is canceled', async () => {
  const { storage } = await renderSubjects({ blocks: MATH_BLOCKS });
  await pressButton('Math');
  await pressButton('Delete');

  await pressButton('Cancel');

  expect(storage.writeCount).toBe(0);
});

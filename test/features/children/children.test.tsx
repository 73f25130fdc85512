import { screen } from '@testing-library/react-native';
import { createBlockFixture } from '@dev/fixtures/builders';
import { enterText, openTab, pressButton, pressControl, readStored, renderApp } from '@test/support/render-app';

async function renderChildren(data) {
  const services = await renderApp({ data });
  await openTab('Children & Subjects');
  return services;
}

async function submitNewChild(name) {
  await pressButton('Add child');
  enterText('Name', name);
  await pressButton('Save');
}

it('stores a new child with the typed name and the chosen color', async () => {
  const { storage } = await renderChildren();
  await pressButton('Add child');
  enterText('Name', ' Jun ');
  await pressControl('radio', 'Violet');

  await pressButton('Save');

  expect(readStored(storage, 'children')[2]).toMatchObject({ name: 'Jun', colorKey: 'violet' });
  expect(screen.getByRole('button', { name: 'Jun' })).toBeOnTheScreen();
});

it('presets the first unused color', async () => {
  await renderChildren();

  await pressButton('Add child');

  expect(screen.getByRole('radio', { name: 'Forest' })).toBeChecked();
});

it.each([
  ['   ', 'Enter a name'],
  ['x'.repeat(31), 'Use 30 characters or fewer'],
])('refuses the name "%s" with "%s"', async (name, expectedMessage) => {
  await renderChildren();

  await submitNewChild(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('warns before storing a second child with the same name', async () => {
  const { storage } = await renderChildren();

  await submitNewChild('mia');

  expect(screen.getByText('You already have a child called Mia')).toBeOnTheScreen();
  expect(storage.writeCount).toBe(0);
});

it('stores a second child with the same name after the warning is accepted', async () => {
  const { storage } = await renderChildren();
  await submitNewChild('Mia');

  await pressButton('Save anyway');

  expect(readStored(storage, 'children').map((child) => child.name)).toEqual(['Mia', 'Leo', 'Mia']);
});

it('states the number of classes before deleting a child', async () => {
  await renderChildren({ blocks: [createBlockFixture(), createBlockFixture({ id: 'second', weekday: 3 })] });
  await pressButton('Mia');

  await pressButton('Delete');

  expect(screen.getByText('Their 2 classes in Spring term will be deleted too.')).toBeOnTheScreen();
});

it('resets the Today filter when its child is deleted', async () => {
  await renderApp();
  await pressControl('radio', 'Mia');
  await openTab('Children & Subjects');
  await pressButton('Mia');

  await pressButton('Delete');
  await pressButton('Delete');

  await openTab('Today');
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

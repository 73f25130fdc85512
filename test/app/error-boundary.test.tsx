import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '@test/support/render-app';

jest.mock('@/features/settings/SettingsScreen', () => ({
  SettingsScreen: () => {
    throw new Error('SettingsScreen failed to render');
  },
}));

beforeEach(async () => {
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  await renderApp();
  await openTab('Settings');
});

it('shows the error screen when a screen throws', () => {
  expect(screen.getByRole('heading')).toHaveTextContent('Something went wrong');
});

it('returns to Today from the error screen', async () => {
  await pressButton('Back to today');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createBlockFixture, createSettingsFixture } from '@dev/fixtures/builders';
import { renderApp, setAppState } from '@test/support/render-app';

const DATA = {
  blocks: [createBlockFixture({ time: '15:30-16:30', reminderLeadMin: 10 })],
  settings: createSettingsFixture({ use24h: false, remindersEnabled: true }),
};

it('shows Korean dates and times when Korean is the first supported device language', async () => {
  await renderApp({ data: DATA, configure: ({ deviceLocale }) => (deviceLocale.languageCodes = ['ja', 'ko', 'en']) });

  expect(screen.getByText('1월 12일 화요일')).toBeOnTheScreen();
  expect(screen.getByText('오후 3:30')).toBeOnTheScreen();
});

it('rewrites notifications in Korean after the device language changes', async () => {
  const { deviceLocale, notifier } = await renderApp({ data: DATA });
  deviceLocale.languageCodes = ['ko'];

  await setAppState('active');

  expect(notifier.scheduledNotifications.map(({ text }) => text)).toEqual(['오후 3:30에 Mia Math 수업이 있어요']);
});

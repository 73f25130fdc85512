import { createDefaultSettings, updateSettings } from '@/domain/settings';
import { createAppDataFixture, createSettingsFixture } from '@dev/fixtures/builders';
import { catchValidationError } from '@test/support/validation';

describe('createDefaultSettings', () => {
  it('starts with reminders off, no backup and onboarding pending', () => {
    expect(createDefaultSettings('US', false)).toEqual({
      remindersEnabled: false,
      use24h: false,
      weekStart: 7,
      lastSubjectId: null,
      onboarded: false,
      notificationPermissionRequested: false,
      lastBackupAt: null,
    });
  });

  it.each([
    ['KR', 7],
    ['DE', 1],
    ['EG', 6],
    ['MV', 1],
    ['', 1],
  ])('in region %j has weekStart %i', (regionCode, expectedWeekStart) => {
    expect(createDefaultSettings(regionCode, true).weekStart).toBe(expectedWeekStart);
  });
});

describe('updateSettings', () => {
  it('changes only the given field', () => {
    const { settings } = updateSettings(createAppDataFixture(), { weekStart: 7 });

    expect(settings).toEqual(createSettingsFixture({ weekStart: 7 }));
  });

  it.each([
    ['INVALID_VALUE', { weekStart: 3 }],
    ['UNKNOWN_SUBJECT', { lastSubjectId: 'deleted' }],
  ])('throws %s for %j', (expectedCode, changes) => {
    expect(catchValidationError(() => updateSettings(createAppDataFixture(), changes)).code).toBe(expectedCode);
  });
});

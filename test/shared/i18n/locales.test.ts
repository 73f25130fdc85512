import { createI18n } from '@/shared/i18n/i18n';
import { en } from '@/shared/i18n/locales/en';
import { ko } from '@/shared/i18n/locales/ko';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Korean has no singular form, so `_one` keys are left out. */
function mapPlaceholders(messages) {
  const entries = flattenMessages(messages).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));
}

it('has the same keys and placeholders in Korean as in English', () => {
  expect(mapPlaceholders(ko)).toEqual(mapPlaceholders(en));
});

it('has no Korean particle that depends on the last letter of a placeholder', () => {
  const variableParticlePattern = /}}[’”]?(은|는|이|가|을|를|과|와|으로|로|아|야)/;

  expect(flattenMessages(ko).filter(([, text]) => variableParticlePattern.test(text))).toEqual([]);
});

it.each(['R&D <b>', '$& $1', '$t(common.save)', '{{childName}}'])('inserts the name "%s" unchanged', (subjectName) => {
  const { t } = createI18n(['en']);

  expect(t('errors.overlap', { subjectName, childName: 'Mia' })).toBe(`Overlaps ${subjectName} for Mia`);
});

import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from './locales/en';
import { ko } from './locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES = { en: { translation: en }, ko: { translation: ko } };

/** The first of the device's `languageCodes` that the app has, or English. */
export function selectLanguage(languageCodes: string[]): string {
  return languageCodes.find((languageCode) => languageCode in RESOURCES) ?? 'en';
}

export function createI18n(languageCodes: string[]): i18n {
  const instance = createInstance();
  void instance.init({
    lng: selectLanguage(languageCodes),
    resources: RESOURCES,
    initAsync: false,
    // The output is never HTML, so escaping would corrupt names such as "R&D".
    interpolation: { escapeValue: false },
  });
  return instance;
}

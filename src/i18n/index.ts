// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES = { en: { translation: en }, de: { translation: de } };

/** Uses the first of `languageCodes` that has a translation, else English. */
export function createI18n(languageCodes: string[]): i18n {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng: languageCodes.find(code => code in RESOURCES) ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (_languages, _namespace, key) => console.error(`Missing translation: ${key}`),
  });
  return instance;
}

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE, LANGUAGES } from '../constants/settings';
import * as en from './en';
import * as vi from './vi';
import * as zh from './zh';

// One namespace per feature directory, plus `common`, `components` and `errors`.
export const resources = { en, vi, zh };

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React and the `html` template tag escape values where they render them.
  interpolation: { escapeValue: false },
});

/** Returns the supported language for a BCP 47 tag such as "zh-Hans-CN". */
export function findLanguage(languageTag) {
  const [primarySubtag] = languageTag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find(({ code }) => code === primarySubtag)?.code ?? DEFAULT_LANGUAGE;
}

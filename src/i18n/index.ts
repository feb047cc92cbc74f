import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, type Language } from '@/contract/users';
import { localizeTree, type LocalizedTree } from './defineStrings';
import * as strings from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: LocalizedTree<typeof strings, 'en'> };
  }
}

/** The first of the phone's preferred languages that the app supports. */
export function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: localizeTree(strings, language) }]),
  ),
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

/** Applies the language setting, where null follows the phone. */
export function applyLanguage(language: Language | null): void {
  void i18n.changeLanguage(language ?? getDeviceLanguage());
}

import {createInstance} from 'i18next';
import type {Language} from '../api/generated';
import {resources} from './resources';

/** Picks the first supported device language. Most users read Albanian, so it is the fallback. */
export function chooseLanguage(deviceLanguages: string[]): Language {
  return deviceLanguages.find(code => code === 'sq' || code === 'en') ?? 'sq';
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: {escapeValue: false},
  });
  return i18n;
}

import * as en from './locales/en';
import * as sq from './locales/sq';

export const resources = {
  en: {translation: {...en}},
  sq: {translation: {...sq}},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

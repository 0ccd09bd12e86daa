import { createInstance, type TFunction } from 'i18next';
import { de } from './de.ts';
import { en } from './en.ts';
import { inEachLanguage, LANGUAGES, type Translated } from './languages.ts';

export * from './languages.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Words a message of the catalogue in one language. */
export type Translate = TFunction;

// Hermes has no Intl.PluralRules. i18next then tells one from other, which is right for both languages.
const i18n = createInstance({
  lng: LANGUAGES[0],
  fallbackLng: false,
  resources: { en: { translation: en }, de: { translation: de } },
  interpolation: { escapeValue: false },
  initAsync: false,
});
void i18n.init();

export const translate: Translated<Translate> = inEachLanguage(language => i18n.getFixedT(language));

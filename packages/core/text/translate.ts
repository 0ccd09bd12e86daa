import { createInstance, type TFunction } from 'i18next';
import { de } from './de.ts';
import { en } from './en.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first is for those who speak neither. */
export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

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

export type Translated<Value> = Record<Language, Value>;

export function inEachLanguage<Value>(make: (language: Language) => Value): Translated<Value> {
  return { en: make('en'), de: make('de') };
}

export const translate: Translated<Translate> = inEachLanguage(language => i18n.getFixedT(language));

/** Whether a tag such as "de-AT" names that language. */
export function isLanguage(tag: string, language: Language): boolean {
  return tag.split(/[-_]/)[0].toLowerCase() === language;
}

/** The first that we speak, of tags such as "de-AT" in order of preference. */
export function chooseLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap(tag => LANGUAGES.filter(language => isLanguage(tag, language)));
  return spoken[0] ?? LANGUAGES[0];
}

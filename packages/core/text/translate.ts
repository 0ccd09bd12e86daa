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

const MOST_KEPT_MESSAGES = 2000;

/** i18next is slow without a JIT, and a list or the widget's timeline words the same few messages hundreds of times. */
function keepingMessages(t: Translate): Translate {
  const kept = new Map<string, unknown>();
  return ((key: never, values: never) => {
    const id = values === undefined ? key : key + JSON.stringify(values);
    if (!kept.has(id)) {
      if (kept.size >= MOST_KEPT_MESSAGES) kept.clear();
      kept.set(id, t(key, values));
    }
    return kept.get(id);
  }) as Translate;
}

export const translate: Translated<Translate> = inEachLanguage(language => keepingMessages(i18n.getFixedT(language)));

// Apart from the catalogue, which is slow to load.

/** The first is for those who speak neither. */
export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Translated<Value> = Record<Language, Value>;

export function inEachLanguage<Value>(make: (language: Language) => Value): Translated<Value> {
  return { en: make('en'), de: make('de') };
}

/** Whether a tag such as "de-AT" names that language. */
export function isLanguage(tag: string, language: Language): boolean {
  return tag.split(/[-_]/)[0].toLowerCase() === language;
}

/** The first that we speak, of tags such as "de-AT" in order of preference. */
export function chooseLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap(tag => LANGUAGES.filter(language => isLanguage(tag, language)));
  return spoken[0] ?? LANGUAGES[0];
}

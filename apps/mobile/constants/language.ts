import { chooseLanguage, translate, type Language } from '@tjt/core/text/translate';
import { getLocales, type Locale } from 'expo-localization';

export function languageOf(locales: Locale[]): Language {
  return chooseLanguage(locales.map(locale => locale.languageTag));
}

/** The phone's language as the app starts. When that changes, `useReloadOnLanguageChange` starts the app again. */
export const LANGUAGE = languageOf(getLocales());

export const t = translate[LANGUAGE];

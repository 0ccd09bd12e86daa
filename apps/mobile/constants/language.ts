import { chooseLanguage, translate } from '@tjt/core/text/translate';
import { getLocales } from 'expo-localization';

/** The phone's language as the app starts. */
export const LANGUAGE = chooseLanguage(getLocales().map(locale => locale.languageTag));

export const t = translate[LANGUAGE];

import { reloadAppAsync } from 'expo';
import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { LANGUAGE, languageOf } from '../../constants/language';
import { logger } from '../../services/logger';
import { useIsForeground } from './useIsForeground';

/** iOS ends an app when the language changes, but Android keeps its JavaScript running. Reloading needs an activity. */
export function useReloadOnLanguageChange(): void {
  const hasChanged = languageOf(useLocales()) !== LANGUAGE;
  const isForeground = useIsForeground();

  useEffect(() => {
    if (hasChanged && isForeground) reloadAppAsync().catch(error => logger.warn('Could not reload the app', error));
  }, [hasChanged, isForeground]);
}

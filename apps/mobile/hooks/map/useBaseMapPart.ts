import { useEffect, useState } from 'react';
import { logger } from '../../services/logger';

const AFTER_FIRST_PAINT = 150;

/** A part of the base map, loaded once the route has been painted. Offline and not cached, the map does without. */
export function useBaseMapPart<Part>(load: () => Promise<Part>): Part | null {
  const [part, setPart] = useState<Part | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      load().then(setPart, error => logger.warn('The base map could not be loaded', error));
    }, AFTER_FIRST_PAINT);
    return () => clearTimeout(timer);
  }, [load]);
  return part;
}

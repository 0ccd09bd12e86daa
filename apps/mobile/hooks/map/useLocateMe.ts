import type { LatLon } from '@tjt/core/geo/distance';
import { useState } from 'react';
import { showToast } from '../../context/overlays';
import { locateOnce } from '../../services/location';

/** The user's location, known only once they have asked for it, and never stored. */
export function useLocateMe(): { location: LatLon | null; locate(): void } {
  const [location, setLocation] = useState<LatLon | null>(null);

  const locate = (): void => {
    locateOnce().then(
      found => (found ? setLocation(found) : showToast('Location access is denied')),
      () => showToast('Your location could not be found')
    );
  };
  return { location, locate };
}

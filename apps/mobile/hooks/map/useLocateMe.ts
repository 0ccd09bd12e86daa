import type { LatLon } from '@tjt/core/geo/distance';
import { SECOND } from '@tjt/core/time/instant';
import { useEffect } from 'react';
import { create } from 'zustand';
import { t } from '../../constants/language';
import { aimCamera, showLeg, useAim } from '../../context/camera';
import { showToast } from '../../context/overlays';
import { requestLocationAccess, watchLocation } from '../../services/location';
import { logger } from '../../services/logger';

const SEARCH_TIME = 30 * SECOND;

/** The user's location is known only once they have asked for it, and is never stored. */
const useLocation = create<{ isWanted: boolean; point: LatLon | null }>(() => ({ isWanted: false, point: null }));

function hide(): void {
  useLocation.setState({ isWanted: false, point: null });
  if (useAim.getState().at === 'user') showLeg();
}

function hideAsDenied(): void {
  hide();
  showToast(t('shell.location.denied'));
}

function hideAsNotFound(): void {
  hide();
  showToast(t('shell.location.notFound'));
}

async function show(): Promise<void> {
  try {
    if (!(await requestLocationAccess())) return hideAsDenied();
  } catch (error) {
    logger.warn('Could not ask for the location', error);
    return hideAsNotFound();
  }
  useLocation.setState({ isWanted: true });
  if (useLocation.getState().point) aimCamera({ at: 'user' });
}

function moveTo(point: LatLon): void {
  const before = useLocation.getState();
  if (!before.isWanted) return;
  useLocation.setState({ point });
  if (!before.point) aimCamera({ at: 'user' });
}

/** For the button: a tap brings the camera to the user, and a tap while it is there hides the marker. */
export function useLocateMe(): { isOnUser: boolean; toggle(): void } {
  const isOnUser = useAim(aim => aim.at === 'user');
  return { isOnUser, toggle: isOnUser ? hide : show };
}

/** For the map. The position is watched only while the map is seen, and each return checks the permission again. */
export function useUserLocation(isMapSeen: boolean): LatLon | null {
  const { isWanted, point } = useLocation();
  const isWatching = isWanted && isMapSeen;
  const isSearching = isWatching && point === null;

  useEffect(() => {
    if (isWatching) return watchLocation(moveTo, hideAsDenied);
  }, [isWatching]);

  useEffect(() => {
    if (!isSearching) return;
    const timer = setTimeout(hideAsNotFound, SEARCH_TIME);
    return () => clearTimeout(timer);
  }, [isSearching]);

  return point;
}

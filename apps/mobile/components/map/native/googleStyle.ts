import type { MapStyleElement } from 'react-native-maps';
import { colors } from '../../../constants/theme';
import { mapColors } from '../look';

function paint(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'on' }, { color }] };
}

/** Land, water and national borders: the only names are those of the run's stops. */
const OVERVIEW: MapStyleElement[] = [
  { stylers: [{ visibility: 'off' }] },
  paint('landscape', 'geometry', mapColors.land),
  paint('water', 'geometry', mapColors.water),
  paint('administrative.country', 'geometry.stroke', colors.strongHairline),
];

/** Close up, what a traveller sees from the window: roads, other railways and the names of places. */
const DETAIL: MapStyleElement[] = [
  ...OVERVIEW,
  paint('road', 'geometry', '#1C1C1F'),
  paint('road.highway', 'geometry', '#242428'),
  paint('transit.line', 'geometry', mapColors.border),
  paint('administrative.locality', 'labels.text.fill', '#808086'),
  paint('administrative.locality', 'labels.text.stroke', mapColors.land),
];

const DETAIL_FROM_ZOOM = 9.5;

export function googleStyle(zoom: number): MapStyleElement[] {
  return zoom >= DETAIL_FROM_ZOOM ? DETAIL : OVERVIEW;
}

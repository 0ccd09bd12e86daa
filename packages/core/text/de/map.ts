import type { Catalogue } from '../catalogue.ts';

export const map: Catalogue['map'] = {
  ofGermany: 'Karte von Deutschland',
  ofRoute: 'Karte der Strecke von {{origin}} nach {{destination}}',
  arrival: 'an {{time}}',
  departure: 'ab {{time}}',
  changeTimes: 'an {{arrival}}, ab {{departure}}',
  credit: '© OpenStreetMap, GeoNames u. a.',
};

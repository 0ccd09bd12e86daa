import type { Catalogue } from '../catalogue.ts';

export const map: Catalogue['map'] = {
  credit: '© OpenStreetMap, GeoNames u. a.',
};

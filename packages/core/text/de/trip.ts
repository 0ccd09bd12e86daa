import type { Catalogue } from '../catalogue.ts';

export const trip: Catalogue['trip'] = {};

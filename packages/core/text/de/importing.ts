import type { Catalogue } from '../catalogue.ts';

export const importing: Catalogue['importing'] = {};

import type { Catalogue } from '../catalogue.ts';

export const about: Catalogue['about'] = {};

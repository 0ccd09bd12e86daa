import type { Catalogue } from '../catalogue.ts';

export const punctuality: Catalogue['punctuality'] = {};

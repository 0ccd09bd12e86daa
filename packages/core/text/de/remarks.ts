import type { Catalogue } from '../catalogue.ts';

export const remarks: Catalogue['remarks'] = {};

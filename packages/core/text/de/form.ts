import type { Catalogue } from '../catalogue.ts';

export const form: Catalogue['form'] = {};

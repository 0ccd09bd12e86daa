import type { DataNotice } from '@tjt/core/model/api';

export const MAP_NOTICE: DataNotice = {
  subject: 'Map',
  credit: 'Google Maps, © Google. Its terms (maps.google.com/help/terms_maps) and Google’s privacy policy apply.',
};

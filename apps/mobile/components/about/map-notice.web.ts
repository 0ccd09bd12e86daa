import type { DataNotice } from '@tjt/core/model/api';

export const MAP_NOTICE: DataNotice = { subject: 'Map', credit: 'Natural Earth (public domain); GeoNames (CC BY 4.0)' };

import type { DataNotice } from '@tjt/core/model/api';

export const MAP_NOTICE: DataNotice = { subject: 'Map', credit: 'Made with Natural Earth (public domain)' };

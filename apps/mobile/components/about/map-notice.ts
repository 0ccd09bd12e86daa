import type { DataNotice } from '@tjt/core/model/api';
import { t } from '../../constants/language';

export const MAP_NOTICE: DataNotice = { subject: 'Map', credit: t('about.googleMaps') };

import type { DataNotice } from '@tjt/core/model/api';
import { about } from '@tjt/core/text/en/about';
import { t } from '../../constants/language';

export const MAP_NOTICE: DataNotice = { subject: about.notices.map, credit: t('about.googleMaps') };

import type { DataNotice } from '@tjt/core/model/api';
import { about } from '@tjt/core/text/en/about';

export const MAP_NOTICE: DataNotice = { subject: about.notices.map, credit: about.notices.previewMap };

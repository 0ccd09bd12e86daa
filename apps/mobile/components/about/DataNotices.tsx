import type { DataNotice } from '@tjt/core/model/api';
import { STATIONS_CREDIT } from '@tjt/core/stations/catalog';
import { about } from '@tjt/core/text/en/about';
import { wordNotices } from '@tjt/core/text/notices';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../constants/language';
import { useDataNotices } from '../../hooks/sync/useDataNotices';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { MAP_NOTICE } from './map-notice';
import { Section } from './Section';

const APP_NOTICES: DataNotice[] = [
  MAP_NOTICE,
  { subject: about.notices.stations, credit: STATIONS_CREDIT },
  { subject: about.notices.icons, credit: about.notices.iconsCredit },
];

/** The credits of the data that the server has loaded, and of the data that comes with the app. */
export function DataNotices(): ReactElement {
  const { serverNotices, isUnreachable } = useDataNotices();
  const notices = wordNotices(t, [...(serverNotices ?? []), ...APP_NOTICES]);

  return (
    <Section title={t('about.data')}>
      {isUnreachable && <Hint>{serverNotices ? t('about.lastNamedSources') : t('about.sourcesUnknown')}</Hint>}
      {notices.map(({ subject, credits }) => (
        <View key={subject}>
          <AppText>{subject}</AppText>
          {credits.map(credit => (
            <Hint key={credit} selectable>
              {credit}
            </Hint>
          ))}
        </View>
      ))}
    </Section>
  );
}

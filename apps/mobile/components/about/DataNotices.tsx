import { useQuery } from '@tanstack/react-query';
import type { DataNotice } from '@tjt/core/model/api';
import { STATIONS_CREDIT } from '@tjt/core/stations/catalog';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useServerInfo } from '../../hooks/sync/useServerInfo';
import { readKeptNotices } from '../../services/server-info';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { MAP_NOTICE } from './map-notice';
import { Section } from './Section';

const APP_NOTICES: DataNotice[] = [
  MAP_NOTICE,
  { subject: 'Stations', credit: STATIONS_CREDIT },
  { subject: 'Icons', credit: 'Ionicons, © Ionic (MIT)' },
];

const textOf = ({ subject, credit }: DataNotice): string => `${subject}: ${credit}`;

/** The credits of the data that the server has loaded, and of the data that comes with the app. */
export function DataNotices(): ReactElement {
  const services = useServices();
  const info = useServerInfo();
  const kept = useQuery({ queryKey: ['kept-notices'], queryFn: () => readKeptNotices(services) });
  const serverNotices = info.data?.notices ?? kept.data;
  const notices = new Map([...(serverNotices ?? []), ...APP_NOTICES].map(notice => [textOf(notice), notice]));

  return (
    <Section title="Data">
      {info.isError && (
        <Hint>
          {serverNotices
            ? 'The server cannot be reached. These are the sources that it last named.'
            : 'The server’s sources are added here once it can be reached.'}
        </Hint>
      )}
      {[...notices].map(([key, { subject, credit }]) => (
        <View key={key}>
          <AppText>{subject}</AppText>
          <Hint selectable>{credit}</Hint>
        </View>
      ))}
    </Section>
  );
}

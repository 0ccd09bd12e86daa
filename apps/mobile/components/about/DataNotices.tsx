import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServerInfo } from '../../hooks/useServerInfo';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';

/** The credits of the data that the server has loaded. */
export function DataNotices(): ReactElement {
  const { data, isPending } = useServerInfo();
  return (
    <>
      <AppText role="heading" size="section" bold>
        Data
      </AppText>
      {!data && <Hint>{isPending ? 'Asking the server…' : 'The server’s data notices show when you are online.'}</Hint>}
      {data?.notices.map(({ subject, credit }) => (
        <View key={subject + credit}>
          <AppText>{subject}</AppText>
          <Hint>{credit}</Hint>
        </View>
      ))}
    </>
  );
}

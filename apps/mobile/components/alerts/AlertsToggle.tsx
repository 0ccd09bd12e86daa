import type { Journey } from '@tjt/core/model/journey';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useAlertSwitch } from '../../hooks/alerts/useAlertSwitch';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Hint } from '../ui/Hint';
import { SwitchRow } from '../ui/SwitchRow';

const HINT =
  'Delays from 5 minutes, platform changes and cancellations. Sends this trip to the server, without its note.';
const DENIED = 'Notifications are blocked for this app. Allow them in the system settings, then switch this on again.';

export function AlertsToggle({ journey }: { journey: Journey }): ReactElement {
  const { isOn, isDenied, isWaiting, error, set, openSettings } = useAlertSwitch(journey.trip);
  return (
    <View style={styles.section}>
      <SwitchRow label="Notifications" hint={HINT} isOn={isOn} onChange={set} />
      {isWaiting && (
        <Hint color={colors.amber}>Not active yet. Notifications start once the server can be reached.</Hint>
      )}
      {isOn && !isWaiting && (journey.match === 'missing' || journey.match === 'ambiguous') && (
        <Hint color={colors.amber}>Not active yet. Notifications start once the run and your stops are known.</Hint>
      )}
      <ErrorText text={isDenied ? DENIED : error} />
      {isDenied && <Button kind="secondary" label="Open settings" onPress={openSettings} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });

import type { Journey } from '@tjt/core/model/journey';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, space, TOUCH_TARGET } from '../../constants/theme';
import { useAlertSwitch } from '../../hooks/useAlertSwitch';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Hint } from '../ui/Hint';

const LABEL = 'Notifications';
const DENIED = 'Notifications are blocked for this app. Allow them in the system settings, then switch this on again.';
const WEB_LOOK = { activeThumbColor: colors.text };

export function AlertsToggle({ journey }: { journey: Journey }): ReactElement {
  const { isOn, isDenied, isWaiting, error, set, openSettings } = useAlertSwitch(journey.trip);
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Pressable accessible={false} tabIndex={-1} onPress={() => set(!isOn)} style={styles.texts}>
          <AppText bold>{LABEL}</AppText>
          <Hint>
            Delays from 5 minutes, platform changes and cancellations. Sends this trip to the server, without its note.
          </Hint>
        </Pressable>
        <Switch
          aria-label={LABEL}
          value={isOn}
          onValueChange={set}
          trackColor={{ false: colors.strongHairline, true: colors.green }}
          thumbColor={colors.text}
          ios_backgroundColor={colors.strongHairline}
          {...WEB_LOOK}
        />
      </View>
      {isWaiting && (
        <Hint color={colors.amber}>Not active yet. Notifications start once the server can be reached.</Hint>
      )}
      <ErrorText text={isDenied ? DENIED : error} />
      {isDenied && <Button kind="secondary" label="Open settings" onPress={openSettings} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  texts: { flex: 1, gap: space.xs },
});

import type { Journey } from '@tjt/core/model/journey';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { useAlertSwitch, type AlertSwitch } from '../../hooks/alerts/useAlertSwitch';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Hint } from '../ui/Hint';
import { SwitchRow } from '../ui/SwitchRow';

export function AlertsToggle({ journey }: { journey: Journey }): ReactElement {
  return <AlertSwitchRow {...useAlertSwitch(journey)} />;
}

export function AlertSwitchRow({ isOn, isDenied, obstacle, error, set, openSettings }: AlertSwitch): ReactElement {
  return (
    <View style={styles.section}>
      <SwitchRow label={t('alerts.switch.label')} hint={t('alerts.switch.hint')} isOn={isOn} onChange={set} />
      {obstacle && <Hint color={colors.amber}>{t(`alerts.switch.${obstacle}`)}</Hint>}
      <ErrorText text={isDenied ? t('alerts.switch.denied') : error} />
      {isDenied && <Button kind="secondary" label={t('alerts.switch.openSettings')} onPress={openSettings} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });

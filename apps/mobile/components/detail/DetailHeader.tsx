import type { TripState } from '@tjt/core/status/trip-state';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../constants/language';
import { colors, space } from '../../constants/theme';
import { openSheet } from '../../context/overlays';
import { AlertsToggle } from '../alerts/AlertsToggle';
import { ChangeLine } from '../trip/ChangeLine';
import { LostChangeChoices } from '../trip/LostChangeChoices';
import { Button } from '../ui/Button';
import { Board } from './Board';
import { StatusLine } from './StatusLine';
import { TimesQuestion } from './TimesQuestion';
import { TrainMessages } from './TrainMessages';

/** All of a trip's detail that stands above its stops. */
export function DetailHeader({ state, onRefresh }: { state: TripState; onRefresh(): void }): ReactElement {
  const { journey, changeBefore, changeAfter, timetableTimes } = state;
  const { trip } = journey;
  const isCurrent = state.phase !== 'over';
  return (
    <>
      <View style={styles.board}>
        {timetableTimes && <TimesQuestion trip={trip} timetable={timetableTimes} />}
        {isCurrent && changeBefore && state.phase === 'upcoming' && <ChangeLine change={changeBefore} />}
        {state.status === 'notBoarded' && <LostChangeChoices tripId={trip.id} />}
        <Board state={state} />
        {changeAfter && (isCurrent || state.showsLiveData) && <ChangeLine change={changeAfter} />}
        <TrainMessages state={state} />
        <StatusLine state={state} onRefresh={onRefresh} />
        {journey.match === 'ambiguous' && (
          <Button label={t('trip.detail.chooseStops')} onPress={() => openSheet({ kind: 'edit', tripId: trip.id })} />
        )}
      </View>
      <View style={styles.alerts}>
        <AlertsToggle journey={journey} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  board: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.lg, paddingBottom: space.sm },
  alerts: { paddingHorizontal: space.xl, paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.hairline },
});

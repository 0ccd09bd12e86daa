import { withFields } from '@tjt/core/import/review';
import type { TripDraft } from '@tjt/core/journey/draft';
import { shortStationName } from '@tjt/core/stations/names';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import type { ReviewRow } from '../../hooks/adding/useImportReview';
import { DateField } from '../form/DateField';
import { StationFields } from '../form/StationFields';
import { TimeField } from '../form/TimeField';
import { TrainFields } from '../form/TrainFields';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { RunMatch } from './RunMatch';

interface LegReviewProps {
  row: ReviewRow;
  /** It can then be left out. */
  isOneOfSeveral: boolean;
  onReject(problem: string): void;
}

export function LegReview({ row, isOneOfSeveral, onReject }: LegReviewProps): ReactElement {
  const { leg, update } = row;
  const { draft, errors, isIncluded } = leg;
  const onChange = (changed: Partial<TripDraft>): void => update(withFields(leg, changed));
  const fields = { draft, errors, onChange };
  const train = `${draft.type} ${draft.number}`;

  const titles = (
    <View style={styles.titles}>
      <AppText size="section" bold>
        {train}
      </AppText>
      <Hint>
        {shortStationName(draft.origin.name)} to {shortStationName(draft.destination.name)}
      </Hint>
    </View>
  );

  return (
    <View role="group" aria-label={train} style={[styles.leg, isOneOfSeveral && styles.divided]}>
      {isOneOfSeveral ? (
        <Touchable
          role="checkbox"
          aria-checked={isIncluded}
          onPress={() => update({ ...leg, isIncluded: !isIncluded })}
          style={styles.header}
        >
          <Icon name={isIncluded ? 'checkmark-circle' : 'ellipse-outline'} size={28} />
          {titles}
        </Touchable>
      ) : (
        titles
      )}
      {isIncluded && (
        <>
          <TrainFields {...fields} hasChips={false} />
          <DateField text={draft.date} error={errors.date} onChange={date => onChange({ date })} />
          <TimeField label="Departure time" {...fields} />
          <StationFields {...fields} />
          <RunMatch row={row} onReject={onReject} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  leg: { gap: space.md },
  divided: { paddingBottom: space.lg, borderBottomWidth: 1, borderColor: colors.hairline },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flexShrink: 1 },
});

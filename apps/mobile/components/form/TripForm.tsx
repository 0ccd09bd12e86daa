import { checkTrain } from '@tjt/core/journey/draft';
import { parseTrainNumber, parseTrainType } from '@tjt/core/model/train';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useTripForm, type TripFormOptions } from '../../hooks/adding/useTripForm';
import { PunctualityCard } from '../punctuality/PunctualityCard';
import { SheetBody } from '../sheet/SheetBody';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { DateField } from './DateField';
import { StopPicker } from './StopPicker';
import { TrainFields } from './TrainFields';
import { UnknownRunFields } from './UnknownRunFields';

/** Train and date first; then the stops of its run, or two station searches where the run is not known. */
export function TripForm(options: TripFormOptions): ReactElement {
  const form = useTripForm(options);
  const { draft, errors, lookup, picks, change } = form;
  const train = checkTrain(draft).value;
  const trainType = parseTrainType(draft.type);
  const trainNumber = parseTrainNumber(draft.number);

  const lookUp = (): void => {
    Keyboard.dismiss();
    form.lookUp();
  };

  const footer = (
    <>
      <ErrorText text={form.problem} />
      <View style={styles.buttons}>
        {!picks && (
          <Button
            label="Look up run"
            kind={lookup.state === 'idle' ? 'primary' : 'secondary'}
            isBusy={lookup.state === 'loading'}
            onPress={lookUp}
            style={styles.button}
          />
        )}
        <Button
          label="Save"
          kind={lookup.state === 'idle' ? 'secondary' : 'primary'}
          isBusy={form.isSaving}
          onPress={form.save}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <SheetBody footer={footer}>
      <TrainFields draft={draft} errors={errors} onChange={change} onSubmit={lookUp} />
      <DateField text={draft.date} error={errors.date} onChange={date => change({ date })} onSubmit={lookUp} />
      {picks && train && (
        <StopPicker
          runs={lookup.runs}
          picks={picks}
          boardingDate={train.boardingDate}
          onPick={form.pick}
          onReject={form.reject}
        />
      )}
      {(lookup.state === 'missing' || lookup.state === 'offline') && (
        <UnknownRunFields cause={lookup.state} draft={draft} errors={errors} onChange={change} />
      )}
      {/* Last, so that nothing moves when it arrives. Before a look-up, that is right under the date. */}
      {trainType && trainNumber && <PunctualityCard train={{ trainType, trainNumber }} />}
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});

import { departureOf } from '@tjt/core/journey/leg';
import type { Run } from '@tjt/core/model/run';
import { shortStationName } from '@tjt/core/stations/names';
import { berlinDate } from '@tjt/core/time/berlin';
import { formatDate, formatTime } from '@tjt/core/time/format';
import { parseInstant } from '@tjt/core/time/instant';
import type { ReactElement } from 'react';
import { t } from '../../constants/language';
import { Option } from '../ui/Option';

/** One of several runs of a train that call on the same date. */
export function RunChoice({ run, isChosen, onPress }: { run: Run; isChosen: boolean; onPress(): void }): ReactElement {
  const [first, last] = [run.stopovers[0], run.stopovers[run.stopovers.length - 1]];
  const start = parseInstant(departureOf(first));
  const date = formatDate(t, start === null ? run.serviceDate : berlinDate(start), run.serviceDate);
  return (
    <Option
      caption={t('form.runStarts', { date, time: formatTime(start) })}
      text={t('trip.leg', { origin: shortStationName(first.name), destination: shortStationName(last.name) })}
      isChosen={isChosen}
      onPress={onPress}
    />
  );
}

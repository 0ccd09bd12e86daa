import { picksOf, rideOf, withPicks } from '@tjt/core/import/review';
import { checkTrain } from '@tjt/core/journey/draft';
import { planOf, type Ride } from '@tjt/core/journey/leg';
import { formatTime } from '@tjt/core/time/format';
import { parseInstant } from '@tjt/core/time/instant';
import type { ReactElement } from 'react';
import type { ReviewRow } from '../../hooks/adding/useImportReview';
import { StopPicker } from '../form/StopPicker';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';

const WITHOUT_RIDE: Record<ReviewRow['state'], string> = {
  idle: 'The run is looked up once the train and date are complete.',
  loading: 'Looking up the run…',
  missing: 'Run not found. You can save the trip: the route follows once the run is known.',
  offline: 'The server cannot be reached. You can save the trip: the route follows once you are online.',
  found: 'The stations are kept as they are, without a route or live data.',
};

/** What the timetable says of an imported leg. Where the printed stations do not settle the stops, it asks. */
export function RunMatch({ row, onReject }: { row: ReviewRow; onReject(problem: string): void }): ReactElement {
  const { leg, runs, state, update } = row;
  const train = checkTrain(leg.draft).value;
  const picks = picksOf(leg, runs);
  const ride = rideOf(leg, runs);

  if (!picks || !train) return <Hint role="status">{WITHOUT_RIDE[state]}</Hint>;
  if (ride && leg.answer === null) return <Hint role="status">{describeRide(ride)}</Hint>;
  return (
    <>
      <AppText role="status" size="small">
        {ride ? describeRide(ride) : 'It is not certain which stops of this run are yours. Choose them below.'}
      </AppText>
      <StopPicker
        runs={runs}
        picks={picks}
        boardingDate={train.boardingDate}
        onPick={next => update(withPicks(leg, next))}
        onReject={onReject}
      />
      {!ride && (
        <Button
          label="Keep the stations as they are"
          kind="secondary"
          onPress={() => update({ ...leg, answer: 'as-printed' })}
        />
      )}
    </>
  );
}

function describeRide(ride: Ride): string {
  const { originName, destName, plannedDeparture, plannedArrival } = planOf(ride);
  const [departure, arrival] = [plannedDeparture, plannedArrival].map(time => formatTime(parseInstant(time)));
  const source = ride.run.demo ? 'Found in the demo data' : 'Found in the timetable';
  return `${source}: ${originName} ${departure} to ${destName} ${arrival}`;
}

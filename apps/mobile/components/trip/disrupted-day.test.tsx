import { render, screen, within } from '@testing-library/react-native';
import { mirroredJourney, mirrorOf } from '@tjt/core/alerts/mirror';
import { findAlerts } from '@tjt/core/alerts/triggers';
import { widgetContent } from '@tjt/core/glance/widget-timeline';
import { refreshJourney } from '@tjt/core/journey/refresh';
import { tripState } from '@tjt/core/status/trip-state';
import { cancelled, delayed, journeyOf, NIGHT_TRAIN, plannedStops, readingOf, runOf } from '@tjt/core/testing/journeys';
import { checkProperty } from '@tjt/core/testing/property';
import { berlinTime } from '@tjt/core/time/berlin';
import { MINUTE, toIso } from '@tjt/core/time/instant';
import { alertBody } from '@tjt/core/wording/alert';
import * as fc from 'fast-check';
import { View } from 'react-native';
import { t } from '../../constants/language';
import { colors } from '../../constants/theme';
import { Board } from '../detail/Board';
import { TripCard } from './TripCard';

jest.mock('../ui/Icon', () => ({ Icon: () => null }));
jest.mock('../../hooks/trips/useWhereabouts', () => ({ useWhereabouts: () => null }));

/** What the source says next: a delay up to some stop with some stops dropped, or nothing of this train. */
const anyWord = fc.record({
  delay: fc.oneof(fc.constant(0), fc.integer({ min: -3, max: 90 })),
  knownStops: fc.integer({ min: 1, max: 5 }),
  dropped: fc.oneof(fc.constant([]), fc.constant([]), fc.subarray([0, 1, 2, 3, 4])),
});
const anyDay = fc.record({
  isNight: fc.boolean(),
  from: fc.nat(3),
  length: fc.integer({ min: 1, max: 3 }),
  steps: fc.array(fc.record({ after: fc.integer({ min: 1, max: 45 }), word: fc.option(anyWord, { freq: 3 }) }), {
    minLength: 3,
    maxLength: 8,
  }),
});

const isGreen = (tree: unknown) => JSON.stringify(tree).includes(colors.green);

test('on any disrupted day sheet, board, widget and alert agree, and nothing unknown or unrideable is green', () =>
  checkProperty(
    fc.asyncProperty(anyDay, async ({ isNight, from, length, steps }) => {
      const planned = plannedStops(isNight ? NIGHT_TRAIN : undefined);
      const to = Math.min(4, from + length);
      let journey = journeyOf({ stopovers: planned, from, to });
      let now = Date.parse(planned[from].plannedDep!) - 90 * MINUTE;
      let [notified, last, lastReading] = [{}, null, null];

      for (const { after, word } of steps) {
        now += after * MINUTE;
        if (word) {
          const delays = Array(word.knownStops).fill(word.delay);
          [last, lastReading] = [word, readingOf(cancelled(delayed(planned, delays), [...word.dropped]), now)];
        }
        // The alert check has a server that remembers; the phone has one that has lost everything.
        const remembered = lastReading ? { ...lastReading, sourceAt: toIso(now) } : readingOf(planned, now);
        const reply = word ? remembered : readingOf(planned, now);
        const api = { getLive: async () => reply, lookupRun: async () => [runOf(reply.stopovers)] };
        await refreshJourney(journey, { api, clock: () => now, save: async next => void (journey = next) });

        const state = tripState(journey, now);
        const { glance } = widgetContent(t, [journey], now);
        if (!glance) continue;
        await render(
          <>
            <View testID="sheet">
              <TripCard state={state} />
            </View>
            <Board state={state} />
          </>
        );

        // What the traveller should see, worked out from the day's script alone.
        const served = [0, 1, 2, 3, 4].filter(index => !last?.dropped.includes(index));
        const isLost = !served.includes(from) || !served.includes(to);
        const isKnown = served.some(index => index < (last?.knownStops ?? 0) && index <= to);
        const isEstimate = !isLost && isKnown && to >= last.knownStops;
        const delay = isLost || !isKnown ? 0 : isEstimate ? Math.max(0, last.delay) : last.delay;
        const time = (isEstimate ? '~' : '') + berlinTime(Date.parse(planned[to].plannedArr!) + delay * MINUTE);

        expect(within(screen.getByTestId('sheet')).getAllByText(time)).not.toEqual([]);
        expect(within(screen.getByTestId('board')).getAllByText(time)).not.toEqual([]);
        expect(glance.calls.at(-1).time).toBe(time);
        expect(state.status === 'cancelled').toBe(isLost);
        if (glance.warning) expect(screen.getAllByText(glance.warning)).toHaveLength(2);
        else expect(isLost).toBe(false);
        if (isLost || !isKnown) {
          expect(isGreen(screen.toJSON())).toBe(false);
          expect(glance.calls.map(call => call.level)).not.toContain('onTime');
        }

        const findings = findAlerts(tripState(mirroredJourney(mirrorOf(journey), remembered), now), notified);
        notified = findings.notified;
        for (const alert of findings.alerts) {
          expect(alertBody(t, alert)).toContain(alert.kind === 'delay' ? ` at ${time}` : glance.warning);
          expect(alertBody(t, alert)).not.toBe('');
        }
        if (state.phase !== 'over' && isLost) expect(notified.cancellation).not.toEqual([]);
        if (state.phase !== 'over' && !isLost && isKnown)
          expect(Math.max(0, delay - (notified.delay ?? 0))).toBeLessThan(5);
        await screen.unmount();
      }
    }),
    120
  ));

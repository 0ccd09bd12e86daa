import { glanceOf } from '@tjt/core/glance/glance';
import { noTrips } from '@tjt/core/glance/widget-timeline';
import { cancelled, delayed, journeyOf, plannedStops, stateAt } from '@tjt/core/testing/journeys';
import { t } from '../../constants/language';
import { palette } from '../palette';
import { activityLayout } from './activity-layout';
import { widgetLayout } from './widget-layout';
// Last, since it swaps React for the extension's stand-in.
import { evaluateLayout, textsOf } from '../testing/extension';

const journey = journeyOf({ stopovers: delayed(plannedStops(), 12), fetchedAt: '2027-03-10T11:30:00Z', demo: true });
const [glance, laterGlance] = [glanceOf(t, stateAt(journey, '12:30')), glanceOf(t, stateAt(journey, '13:00'))];
const disrupted = glanceOf(t, stateAt(journeyOf({ stopovers: cancelled(plannedStops(), [1]) }), '12:30'));
const url = 'trainjourneytracker://trip/trip';
const widgetContentMargins = { top: 16, bottom: 16, leading: 16, trailing: 16 };

describe.each([
  { widgetFamily: 'systemSmall', widgetContentMargins },
  { widgetFamily: 'systemMedium', widgetContentMargins },
  { widgetFamily: 'systemSmall' },
])('the widget in %j', environment => {
  const draw = content => evaluateLayout(widgetLayout, { content, palette, url }, environment);

  test('shows the trip and links to it', () => {
    const view = draw({ glance });
    expect(textsOf(view).join('|')).toBe(
      'ICE 70|Wed 10 Mar|Mannheim to Fulda|12:56|+12|Departs · Pl. 2|14:32|+12|Arrives · Pl. 4|Demo data · Updated 12:30'
    );
    expect(view.props.modifiers).toContainEqual({ $type: 'widgetURL', url });
  });

  test('shows a disruption and the empty state', () => {
    expect(textsOf(draw({ glance: disrupted }))).toContain('Does not stop at Mannheim Hbf');
    expect(textsOf(draw(noTrips(t)))).toEqual(['No upcoming trips', 'Add one in the app']);
  });
});

describe('the live activity', () => {
  const draw = (props, isStale) => {
    const sections = Object.entries(evaluateLayout(activityLayout, { ...props, palette }, { isStale }));
    return Object.fromEntries(sections.map(([name, view]) => [name, textsOf(view).join('|')]));
  };

  test('fills the lock screen and every form of the Dynamic Island', () => {
    const details = 'Departs|12:56|+12|Pl. 2|Arrives|14:32|+12|Pl. 4|Demo data · Updated 12:30';
    expect(draw({ glance, laterGlance }, false)).toEqual({
      banner: `ICE 70|Mannheim to Fulda|${details}`,
      compactLeading: '12:56 +12',
      compactTrailing: 'Pl. 2',
      minimal: '',
      expandedLeading: 'ICE 70',
      expandedTrailing: '',
      expandedCenter: 'Mannheim to Fulda',
      expandedBottom: details,
    });
  });

  test('turns to the arrival at its stale date', () => {
    expect(draw({ glance, laterGlance }, true)).toMatchObject({
      compactLeading: '14:32 +12',
      compactTrailing: 'Pl. 4',
    });
  });

  test('shows a disruption', () => {
    expect(draw({ glance: disrupted, laterGlance }, false).banner).toContain('Does not stop at Mannheim Hbf');
  });
});

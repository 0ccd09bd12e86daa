import { widgetTimeline } from '@tjt/core/glance/widget-timeline';
import { delayed, plannedStops } from '@tjt/core/testing/journeys';
import { AppRegistry } from 'react-native';
import { t } from '../../constants/language';
import { openAppServices } from '../../services/app-services';
import { phoneWith } from '../testing/phone';
import { writeWidget } from '../write-widget.android';

// Only the library's native module is replaced: its JavaScript builds the tree that Android would draw.
const mockNative = { getWidgetInfo: async () => [{ widgetId: 7 }], drawWidgetById: jest.fn() };
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  get AndroidWidget() {
    return mockNative;
  },
}));
jest.mock('../../services/app-services', () => ({ openAppServices: jest.fn() }));

const drawn = () => mockNative.drawWidgetById.mock.lastCall[0].light;
const textsOf = ({ props, children }) => (props.text ? [props.text] : children.flatMap(textsOf));

test('the app draws the trip, with its link and words for a screen reader', async () => {
  const phone = await phoneWith(undefined, '13:00');
  await phone.receive(delayed(plannedStops(), 12));
  await writeWidget(widgetTimeline(t, phone.services.store.all, phone.services.clock()));

  expect(textsOf(drawn()).join('|')).toBe(
    'ICE 70|Wed 10 Mar|Mannheim to Fulda|14:32|+12|Arrives · Pl. 4|Updated 13:00'
  );
  expect(drawn().props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'trainjourneytracker://trip/trip' },
    accessibilityLabel: expect.stringContaining('Arrives 14:32, +12, Pl. 4'),
  });
});

test("with the app closed, Android's own updates move the widget on", async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  jest.requireActual('../widget-task.android');
  const task = register.mock.lastCall[1]();
  const phone = await phoneWith();
  jest.mocked(openAppServices).mockResolvedValue(phone.services);

  await task({ widgetAction: 'WIDGET_ADDED', widgetId: 7 });
  expect(textsOf(drawn())).toContain('Departs · Pl. 2');
  phone.setTime('14:50');
  await task({ widgetAction: 'WIDGET_UPDATE', widgetId: 7 });
  expect(textsOf(drawn())).toEqual(['No upcoming trips', 'Add one in the app']);
});

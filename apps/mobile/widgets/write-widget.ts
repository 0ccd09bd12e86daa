import { noTrips, type WidgetContent, type WidgetEntry } from '@tjt/core/glance/widget-timeline';
import { createWidget } from 'expo-widgets';
import { t } from '../constants/language';
import { widgetLayout, type WidgetProps } from './ios/widget-layout';
import { WIDGET_NAME } from './names';
import { palette } from './palette';
import { APP_LINK, tripLink } from './trip-link';

const widget = createWidget(WIDGET_NAME, widgetLayout, propsOf(noTrips(t)));

/** iOS takes the whole timeline, and moves through it by itself. */
export async function writeWidget(timeline: WidgetEntry[]): Promise<void> {
  widget.updateTimeline(timeline.map(({ from, content }) => ({ date: new Date(from), props: propsOf(content) })));
}

function propsOf(content: WidgetContent): WidgetProps {
  return { content, palette, url: 'glance' in content ? tripLink(content.glance.tripId) : APP_LINK };
}

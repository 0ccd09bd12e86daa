import type { WidgetEntry } from '@tjt/core/glance/widget-timeline';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { widgetLayout } from './android/widget-layout';
import { WIDGET_NAME } from './names';

/** Android takes one picture. It asks for the later ones itself: see widget-task.android.ts. */
export function writeWidget([current]: WidgetEntry[]): Promise<void> {
  return requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => widgetLayout(current.content) });
}

import { widgetContent } from '@tjt/core/glance/widget-timeline';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { t } from '../constants/language';
import { openAppServices } from '../services/app-services';
import { widgetLayout } from './android/widget-layout';

// Runs when the widget is placed or resized, and every 30 minutes, also with the app closed.
registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
  if (widgetAction === 'WIDGET_DELETED') return;
  const { store, clock } = await openAppServices();
  renderWidget(widgetLayout(widgetContent(t, store.all, clock())));
});

import { widgetContent } from '@tjt/core/glance/widget-timeline';
import { t } from '../constants/language';
import { logger } from '../services/logger';
import type { Services } from '../services/services';

/** Long enough for the map to be drawn first. */
const WAIT_MS = 300;

/** A browser has no widget. What one would show is kept in localStorage, where it can be inspected. */
export async function updateGlances({ store, clock }: Services): Promise<void> {
  await new Promise(resolve => setTimeout(resolve, WAIT_MS));
  try {
    const text = JSON.stringify(widgetContent(t, store.all, clock()));
    if (localStorage.getItem('widget') !== text) localStorage.setItem('widget', text);
  } catch (error) {
    logger.warn('Could not update the widget', error);
  }
}

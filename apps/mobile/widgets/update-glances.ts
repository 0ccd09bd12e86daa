import { widgetTimeline } from '@tjt/core/glance/widget-timeline';
import pLimit from 'p-limit';
import { t } from '../constants/language';
import { logger } from '../services/logger';
import type { Services } from '../services/services';
import { updateActivities } from './update-activities';
import { writeWidget } from './write-widget';

const inTurn = pLimit(1);
const writtenTimelines = new WeakMap<Services, string>();

/** Brings the widget and the live activities into line with the saved journeys. Never rejects. */
export function updateGlances(services: Services): Promise<void> {
  return inTurn(async () => {
    await updateWidget(services).catch(error => logger.warn('Could not update the widget', error));
    await updateActivities(services).catch(error => logger.warn('Could not update the live activity', error));
  });
}

async function updateWidget(services: Services): Promise<void> {
  const timeline = widgetTimeline(t, services.store.all, services.clock());
  // The first entry always starts now, which is no change.
  const text = JSON.stringify([timeline[0].content, timeline.slice(1)]);
  if (writtenTimelines.get(services) === text) return;
  // The system moves through the timeline by the phone's own clock.
  await writeWidget(timeline.map(entry => ({ ...entry, from: entry.from - services.serverClock.offset })));
  writtenTimelines.set(services, text);
}

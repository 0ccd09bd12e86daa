import { widgetTimeline } from '@tjt/core/glance/widget-timeline';
import pLimit from 'p-limit';
import type { Services } from '../services/services';
import { updateActivities } from './update-activities';
import { writeWidget } from './write-widget';

const inTurn = pLimit(1);
const writtenTimelines = new WeakMap<Services, string>();

/** Brings the widget and the live activities into line with the saved journeys. Never rejects. */
export function updateGlances(services: Services): Promise<void> {
  return inTurn(async () => {
    await updateWidget(services).catch(error => console.warn('Could not update the widget', error));
    await updateActivities(services).catch(error => console.warn('Could not update the live activity', error));
  });
}

async function updateWidget(services: Services): Promise<void> {
  const timeline = widgetTimeline(services.store.all, services.clock());
  // The first entry always starts now, which is no change.
  const text = JSON.stringify([timeline[0].content, timeline.slice(1)]);
  if (writtenTimelines.get(services) === text) return;
  await writeWidget(timeline);
  writtenTimelines.set(services, text);
}

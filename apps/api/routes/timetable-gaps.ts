import type { preSerializationAsyncHookHandler } from 'fastify';
import type { Monitor } from '../sources/monitor.ts';

const NO_TIMETABLE_YET = { error: 'The server has no timetable yet; try again shortly' };
const OUTSIDE_TIMETABLE = { error: 'The timetable does not cover that date', reason: 'outsideTimetable' };

/** "Not found" says that there is no such train. This corrects it where the server cannot know that. */
export function explainTimetableGaps(monitor: Monitor): preSerializationAsyncHookHandler {
  return async (request, reply, payload) => {
    if (reply.statusCode !== 404 || !request.routeOptions.url?.startsWith('/v1/runs')) return payload;
    if (monitor.lacksTimetable()) {
      reply.code(503).header('retry-after', 30);
      return NO_TIMETABLE_YET;
    }
    const { date } = request.query as { date?: string };
    return date !== undefined && monitor.isOutsideTimetable(date) ? OUTSIDE_TIMETABLE : payload;
  };
}

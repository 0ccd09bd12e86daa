import { readFeeds } from '../timetable/gtfs/read-feed.ts';
import type { JobResult, TimetableJob } from './run-job.ts';

export async function readOwnTimetable({ source, headers }: TimetableJob): Promise<JobResult<TimetableJob>> {
  const feeds = await readFeeds(source, () => {}, { keepUnnumbered: true, headers });
  return { content: feeds.map(({ credit, trips, stops }) => ({ credit, trips, stops })) };
}

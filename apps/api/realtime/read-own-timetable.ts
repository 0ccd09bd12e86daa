import { sourceLabel } from '../input/address.ts';
import { download } from '../input/download.ts';
import { isUrl } from '../input/fetch-bytes.ts';
import { INPUT_LIMITS } from '../input/limits.ts';
import { readFeeds } from '../timetable/gtfs/read-feed.ts';
import type { NamedFeed } from '../timetable/named-feeds.ts';
import type { JobResult, TimetableJob } from './run-job.ts';

const silent = (): void => {};

async function readFrom(localPath: string, label: string): Promise<NamedFeed[]> {
  const feeds = await readFeeds(localPath, silent, { keepUnnumbered: true, label });
  return feeds.map(({ credit, trips, stops }) => ({ credit, trips, stops }));
}

export async function readOwnTimetable({
  source,
  headers,
  validators,
}: TimetableJob): Promise<JobResult<TimetableJob>> {
  const label = sourceLabel(source);
  if (!isUrl(source)) return { content: await readFrom(source, label) };
  using file = await download(source, silent, { ...INPUT_LIMITS, headers }, validators);
  return file && { content: await readFrom(file.localPath, label), validators: file.validators };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { berlinDate } from '@tjt/core/time/berlin';
import { clockStartingAt, systemClock } from '@tjt/core/time/clock';
import { buildApp } from '../app.ts';
import { startBoards } from '../boards/start-boards.ts';
import { prepareDataDir } from '../db/replace.ts';
import { lockForServer } from '../db/server-lock.ts';
import { sweepDownloads } from '../input/download.ts';
import type { Log } from '../input/progress.ts';
import { COMMAND, EXAMPLE_SOURCES, PREVIEW_DIR } from '../installation.ts';
import { type LiveOptions, startLiveSource } from '../realtime/start-live-source.ts';
import { createTrainService } from '../service/train-service.ts';
import { warmUp } from '../service/warm-up.ts';
import { setAsideDamagedAlerts } from '../sources/damaged-alerts.ts';
import { type DataFiles, followDataFiles } from '../sources/data-files.ts';
import { createMonitor } from '../sources/monitor.ts';
import { createRenewer } from '../sources/renewer.ts';
import { readSourcesFile, type Sources } from '../sources/sources-file.ts';
import { endWarning } from '../sources/timetable-period.ts';
import { GERMAN_TRACK_URL } from '../track/track.ts';
import { listen } from './listen.ts';

/** A source that answers this soon is part of the first reply; a slower one does not hold the server up. */
const FIRST_POLL_WAIT_MS = 10_000;

export interface ServeOptions extends LiveOptions {
  data: string;
  host: string;
  port: number;
  now?: number;
  sources?: string;
  boards?: string;
  boardsRate?: number;
  boardsCredit?: string;
}

/** A live source that the command line names replaces that of the sources file; a single option, that setting. */
export function withLiveSources(options: ServeOptions, { realtime, boards }: Sources): ServeOptions {
  const merged = { ...options };
  if (realtime && !options.realtime) {
    merged.realtime = realtime.from[0];
    merged.realtimeTimetable ??= realtime.timetable;
    merged.realtimeCredit ??= realtime.credit;
    merged.realtimeInterval ??= realtime.everySeconds;
  }
  if (boards && !options.boards) {
    merged.boards = boards.from[0];
    merged.boardsRate ??= boards.ratePerMinute;
    merged.boardsCredit = boards.credit;
  }
  return merged;
}

function logAdvice({ timetable, track }: DataFiles, options: ServeOptions, sources: Sources, log: Log): void {
  if (timetable.current.demo) {
    log('Serving demo data: the trains and their delays are invented. For real trains, kept current:');
    log(`  ${COMMAND} serve --sources ${EXAMPLE_SOURCES}`);
    log('Or by hand:');
    log(`  ${COMMAND} import timetable <GTFS folder, zip or URL>`);
    if (options.realtime) log('--realtime is not read until then: live data is never mixed with demo data.');
  }
  if (track.current.builtIn && !sources.track) {
    log("Using the built-in track, which covers only about half of Germany's pairs of consecutive stops.");
    log('The rest, with Hamburg, Berlin and München, is drawn as straight lines. For all of Germany:');
    log(`  ${COMMAND} import track ${GERMAN_TRACK_URL}`);
  }
}

export async function serve(given: ServeOptions, log: Log): Promise<void> {
  const sources = given.sources === undefined ? {} : await readSourcesFile(given.sources);
  const options = withLiveSources(given, sources);
  const { data: dataDir, host, port, now } = options;
  const clock = now === undefined ? systemClock : clockStartingAt(now);

  // Otherwise a folder that cannot be used would look like an empty one, and demo data would be served.
  prepareDataDir(dataDir);
  const lock = lockForServer(dataDir);
  process.once('exit', lock.release);
  sweepDownloads();
  setAsideDamagedAlerts(dataDir, log);

  let isListening = false;
  const files = await followDataFiles({
    dataDir,
    allowsDemo: options.sources === undefined && options.boards === undefined,
    log,
    onChange() {
      if (isListening) takeUpData().catch((error: Error) => log(`The routes were not prepared: ${error.message}`));
    },
  });
  const { timetable, track } = files;
  const live = startLiveSource(options, { timetable, dataDir, clock, log });
  const { boards: url, boardsRate: ratePerMinute, boardsCredit: credit } = options;
  const boards =
    url === undefined ? undefined : startBoards({ url, ratePerMinute, credit, dataDir, timetable, clock, log });
  const service = createTrainService({ clock, timetable, track, live, boards });
  const renewer = createRenewer({ sources, files, dataDir, clock, log });
  const monitor = createMonitor({
    sources,
    files,
    schedule: renewer.schedule,
    live: { realtime: live, boards },
    read: service.peek,
    dataDir,
    clock,
  });
  const app = await buildApp({ service, monitor, clock, dataDir, previewDir: PREVIEW_DIR, log });
  app.addHook('preClose', async () => renewer.stop());
  app.addHook('onClose', async () => {
    await live?.close();
    boards?.close();
    files.close();
  });

  async function takeUpData(): Promise<void> {
    const today = berlinDate(clock());
    const warning = endWarning(timetable.current.period, today);
    if (warning) log(`Warning: ${warning}.`);
    await warmUp(service, timetable, today);
  }

  await Promise.race([live?.firstPoll, sleep(FIRST_POLL_WAIT_MS, null, { ref: false })]);
  await takeUpData();
  const origin = await listen(app, host, port);
  isListening = true;
  lock.announce(origin);
  logAdvice(files, options, sources, log);
  if (monitor.lacksTimetable()) log('There is no timetable yet. Until there is, train requests get 503.');
  log(`Listening on ${origin}`);
  void renewer.keepRenewing();
}

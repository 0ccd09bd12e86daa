import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { berlinDate } from '@tjt/core/time/berlin';
import { clockStartingAt, systemClock } from '@tjt/core/time/clock';
import { buildApp } from '../app.ts';
import { startBoards } from '../boards/start-boards.ts';
import { followDataFile } from '../db/follow.ts';
import { prepareDataDir } from '../db/replace.ts';
import { DEMO_TIMETABLE } from '../demo/stand-in.ts';
import { asInputError, InputError } from '../input/input-error.ts';
import { sweepDownloads } from '../input/download.ts';
import type { Log } from '../input/progress.ts';
import { COMMAND, PREVIEW_DIR } from '../installation.ts';
import { type LiveOptions, startLiveSource } from '../realtime/start-live-source.ts';
import { createTrainService } from '../service/train-service.ts';
import { warmUp } from '../service/warm-up.ts';
import { NO_TIMETABLE, openServedTimetable } from '../sources/served-timetable.ts';
import { TIMETABLE_FILE } from '../timetable/timetable-file.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { builtInTrack, GERMAN_TRACK_URL, openTrack, TRACK_FILE } from '../track/track.ts';

/** A source that answers this soon is part of the first reply; a slower one does not hold the server up. */
const FIRST_POLL_WAIT_MS = 10_000;

const LISTEN_CAUSES: Record<string, string> = {
  EADDRINUSE: 'the port is in use; choose another with --port',
  EADDRNOTAVAIL: 'this machine has no such address',
};

export interface ServeOptions extends LiveOptions {
  data: string;
  host: string;
  port: number;
  now?: number;
  boards?: string;
  boardsRate: number;
}

function origin({ address, family, port }: AddressInfo): string {
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function serve(options: ServeOptions, log: Log): Promise<void> {
  const { data: dataDir, host, port, now, boards: boardsUrl, boardsRate, ...liveOptions } = options;
  // Otherwise a folder that cannot be used would look like an empty one, and demo data would be served.
  prepareDataDir(dataDir);
  sweepDownloads();
  const timetable = await followDataFile<Timetable>({
    dataDir,
    fileName: TIMETABLE_FILE.name,
    open: () => openServedTimetable(dataDir) ?? (boardsUrl === undefined ? DEMO_TIMETABLE : NO_TIMETABLE),
    fallback: () => NO_TIMETABLE,
    close: earlier => earlier.close(),
    log,
  });
  const track = await followDataFile({
    dataDir,
    fileName: TRACK_FILE,
    open: () => openTrack(dataDir),
    fallback: builtInTrack,
    log,
  });
  const clock = now === undefined ? systemClock : clockStartingAt(now);
  const live = startLiveSource(liveOptions, { timetable, dataDir, clock, log });
  const boards =
    boardsUrl === undefined
      ? undefined
      : startBoards({ url: boardsUrl, ratePerMinute: boardsRate, dataDir, timetable, clock, log });
  const service = createTrainService({ clock, timetable, track, live, boards });
  const app = await buildApp({ service, clock, dataDir, previewDir: PREVIEW_DIR, log });
  app.addHook('onClose', async () => {
    await live?.close();
    boards?.close();
    timetable.close();
    track.close();
  });

  await Promise.race([live?.firstPoll, sleep(FIRST_POLL_WAIT_MS, null, { ref: false })]);
  await warmUp(service, timetable, berlinDate(clock()));
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const subject = `Cannot listen on ${host} port ${port}`;
    const cause = LISTEN_CAUSES[error.code ?? ''];
    throw cause ? new InputError(subject, cause) : asInputError(subject, error);
  });
  // Ctrl-C arrives twice, from the terminal and from the launcher. Node's own winding down would drop these handlers
  // and let the second one kill the process, so we leave by `exit`.
  let stopping: Promise<never> | undefined;
  const stop = (): void => void (stopping ??= app.close().then(() => process.exit(0)));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);

  if (timetable.current.demo) {
    log('Serving demo data: the trains and their delays are invented. For a real timetable:');
    log(`  ${COMMAND} import timetable <GTFS folder, zip or URL>`);
    if (live) log('--realtime is not read until then: live data is never mixed with demo data.');
  }
  if (track.current.builtIn) {
    log("Using the built-in track, which covers only about half of Germany's pairs of consecutive stops.");
    log('The rest, with Hamburg, Berlin and München, is drawn as straight lines. For all of Germany:');
    log(`  ${COMMAND} import track ${GERMAN_TRACK_URL}`);
  }
  log(`Listening on ${origin(app.server.address() as AddressInfo)}`);
}

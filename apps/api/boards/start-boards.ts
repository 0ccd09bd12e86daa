import type { DataNotice } from '@tjt/core/model/api';
import { type Clock, systemClock } from '@tjt/core/time/clock';
import { sourceLabel } from '../input/address.ts';
import { asInputError } from '../input/input-error.ts';
import type { Log } from '../input/progress.ts';
import type { Fault, SourceStatus } from '../realtime/live-source.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { boardsAddress } from './address.ts';
import { BOARDS_FILE, openBoardFile } from './board-file.ts';
import { BoardSource } from './board-source.ts';
import { createBudget } from './budget.ts';
import { fetchAnswer } from './fetch-answer.ts';
import { parseAnswer } from './parse-answer.ts';
import { type BoardRequest, USUAL_RATE } from './scheduler.ts';
import { FailureTracker } from './failure-tracker.ts';

/** Enough that slow answers do not leave the budget unspent. */
const MOST_OPEN_REQUESTS = 8;
const DEFAULT_CREDIT = 'Deutsche Bahn AG, CC BY 4.0';

export interface BoardsOptions {
  /** The address below which plan/ and fchg/ lie. */
  url: string;
  ratePerMinute?: number;
  credit?: string;
  dataDir: string;
  timetable: { readonly current: Timetable };
  clock: Clock;
  log: Log;
  /** Holds the keys. */
  env?: NodeJS.ProcessEnv;
}

export interface Boards extends Pick<BoardSource, 'runsOn' | 'isCatchingUp' | 'runById' | 'follow' | 'read'> {
  readonly notices: DataNotice[];
  status(): SourceStatus;
  close(): void;
}

/** Reads the station boards for all users, within the budget, until it is closed. */
export function startBoards(options: BoardsOptions): Boards {
  const { url, ratePerMinute = USUAL_RATE, credit = DEFAULT_CREDIT, dataDir, timetable, clock, log } = options;
  const address = boardsAddress(url, options.env ?? process.env);
  const { saved, ...file } = openBoardFile(dataDir, url, log);
  const source = new BoardSource({ timetable, ratePerMinute, clock, file });
  source.restore(saved);
  const failures = new FailureTracker(sourceLabel(url), source.scheduler.pace, log);
  let { pausedUntil } = saved;
  let openRequests = 0;
  let isClosed = false;
  let lastFault: Fault | null = null;
  let lastLogged = '';

  /** For faults of our own, such as a full disk. They must not end the server. */
  function logFault(error: unknown): void {
    const { message } = asInputError(BOARDS_FILE, error);
    if (message !== lastLogged) log(`Station boards: ${message}`);
    lastLogged = message;
  }

  function pauseFor(milliseconds: number): void {
    if (milliseconds === 0) return;
    pausedUntil = Math.max(pausedUntil, systemClock() + milliseconds);
    file.savePause(pausedUntil);
  }

  async function ask(request: BoardRequest): Promise<void> {
    let answer;
    try {
      const xml = await fetchAnswer(address, request);
      answer = xml === null ? null : parseAnswer(xml);
    } catch (error) {
      if (!isClosed) pauseFor(failures.failed(error));
      if (failures.fault) lastFault = { at: clock(), message: failures.fault };
      return;
    }
    if (isClosed) return;
    if (answer) failures.succeeded();
    source.take(request, answer);
  }

  async function takeTurn(): Promise<void> {
    if (isClosed || systemClock() < pausedUntil || openRequests >= MOST_OPEN_REQUESTS) return;
    const request = source.scheduler.next(clock());
    if (!request) return;
    openRequests++;
    await ask(request).finally(() => openRequests--);
  }

  async function keepAsking(): Promise<void> {
    const nextTurn = createBudget(ratePerMinute);
    while (!isClosed) {
      await nextTurn();
      takeTurn().catch(logFault);
    }
  }
  void keepAsking();

  return {
    notices: [{ subject: 'Station boards', credit }],
    status: () => ({ readAt: source.readAt, fault: failures.fault, lastFault }),
    runsOn: (...query) => source.runsOn(...query),
    isCatchingUp: date => source.isCatchingUp(date),
    runById: id => source.runById(id),
    follow: run => source.follow(run),
    read: (...query) => source.read(...query),
    close() {
      isClosed = true;
      file.close();
    },
  };
}

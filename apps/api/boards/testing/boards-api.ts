import type { TestContext } from 'node:test';
import { clockStartingAt } from '@tjt/core/time/clock';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { runRoutes } from '../../routes/runs.ts';
import { createTrainService } from '../../service/train-service.ts';
import { NO_TIMETABLE } from '../../sources/served-timetable.ts';
import { scratchDir } from '../../testing/cli.ts';
import { builtInTrack } from '../../track/track.ts';
import { type BoardsOptions, startBoards } from '../start-boards.ts';

/** The train routes on real boards with no timetable, in this process and with a clock that can be set. */
export async function startBoardsApi(t: TestContext, options: Partial<BoardsOptions> & { url: string; now: string }) {
  let running = clockStartingAt(Date.parse(options.now));
  const clock = () => running();
  const lines: string[] = [];
  const timetable = { current: NO_TIMETABLE };
  const track = { current: await builtInTrack() };
  const log = (line: string) => void lines.push(line);
  const boards = startBoards({
    ratePerMinute: 60_000,
    dataDir: scratchDir(),
    env: {},
    timetable,
    clock,
    log,
    ...options,
  });
  t.after(boards.close);

  const app = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await app.register(runRoutes, {
    prefix: '/v1',
    service: createTrainService({ clock, timetable, track, boards }),
    clock,
  });
  return {
    app,
    boards,
    lines,
    get: async <Body>(url: string) => (await app.inject(url)).json<Body>(),
    setClock: (now: string) => void (running = clockStartingAt(Date.parse(now))),
  };
}

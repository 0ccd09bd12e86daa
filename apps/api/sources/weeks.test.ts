import { test } from 'node:test';
import { runTjt, startServer } from '../testing/cli.ts';
import { liveThroughWeeks } from './testing/weeks.ts';

test('a server lives through weeks of good and bad releases, and serves the right trains throughout', t =>
  liveThroughWeeks(t, {
    async serve(args) {
      const server = await startServer({ args });
      t.after(server.stop);
      return server;
    },
    run: async args => (await runTjt(args)).output,
  }));

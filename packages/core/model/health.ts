import * as z from 'zod';
import { serverInfoSchema } from './api.ts';
import { dateSchema, instantSchema } from './run.ts';

export const sourceHealthSchema = z.object({
  problem: z.string().nullable().describe('Why it makes the server "degraded" at present'),
  updatedAt: instantSchema.nullable().describe('When its data was last imported or read; null if there is none'),
  ageSeconds: z.number().nullable(),
  lastFault: z.object({ at: instantSchema, message: z.string() }).nullable().describe('It may be over by now'),
  nextCheckAt: instantSchema.optional().describe('For data that is renewed from a sources file'),
  lastDay: dateSchema.optional().describe('Of an imported timetable'),
});
export type SourceHealth = z.infer<typeof sourceHealthSchema>;

export const runningTrainsSchema = z.object({
  count: z.number().describe('Under way by the imported timetable'),
  withLiveData: z.number(),
  liveShare: z.number().nullable().describe('From 0 to 1; null while no train is under way'),
});
export type RunningTrains = z.infer<typeof runningTrainsSchema>;

/** What the operator is told. The app reads only the server's info. */
export const healthSchema = serverInfoSchema.extend({
  sources: z
    .record(z.string(), sourceHealthSchema)
    .describe('timetable, track and punctuality; realtime and boards if named; alerts if its file is damaged'),
  runningTrains: runningTrainsSchema.nullable(),
});
export type Health = z.infer<typeof healthSchema>;

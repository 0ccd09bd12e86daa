import * as z from 'zod';
import { trainNumberSchema, trainTypeSchema } from './api.ts';
import { demoSchema, instantSchema } from './run.ts';

/** One train's arrivals at all its stops in one month. Cancelled ones are left out, and early counts as 0. */
export const monthHistorySchema = z.object({
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  avgDelayMin: z.number().min(0),
  onTimeShare: z.number().min(0).max(1),
  arrivals: z.int().min(1),
});
export type MonthHistory = z.infer<typeof monthHistorySchema>;

export const punctualitySchema = z.object({
  trainKey: z.string(),
  demo: demoSchema,
  demoNamesake: z.boolean().describe('The history is real, but the train served under this number is a demo train'),
  months: z.array(monthHistorySchema).describe('The oldest first; empty for a train that is not in the data'),
  perStop: z.record(z.string(), z.number()).describe('Mean arrival delay by EVA number, over the recent months'),
  loadedAt: instantSchema.describe('When history was last imported; the time of the reply if never'),
});
export type Punctuality = z.infer<typeof punctualitySchema>;

/** The train that a key such as "ICE-598" names, whatever its case and padding. */
export const trainKeySchema = z
  .string()
  .transform(key => ({ trainType: key.split('-')[0], trainNumber: key.split('-').slice(1).join('-') }))
  .pipe(z.object({ trainType: trainTypeSchema, trainNumber: trainNumberSchema }));

import * as z from 'zod';
import { trainNumberSchema, trainTypeSchema } from './api.ts';
import { demoSchema, instantSchema } from './run.ts';

/** One train's arrivals at all its stops in one month. */
export const monthHistorySchema = z.object({
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  avgDelayMin: z.number().min(0).nullable().describe('Of the arrivals that took place, early as 0; null if none did'),
  onTimeShare: z.number().min(0).max(1).describe('Of all arrivals; a cancelled one is not on time'),
  arrivals: z.int().min(1).describe('Including the cancelled ones'),
  cancelled: z.int().min(0).nullish().describe('Null or absent for a month imported by 0.1.0, which left them out'),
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

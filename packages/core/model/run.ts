import * as z from 'zod';
import { TRAIN_TYPES } from './train.ts';

export const instantSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();
export const runIdSchema = z.string().min(1).max(100);

/** One call of a train at a station. Planned and live values are kept apart, and null is unknown. */
export const stopoverSchema = z.object({
  seq: z.int(),
  eva: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  plannedArr: instantSchema.nullable().describe('Null at the first stop and at an extra stop'),
  arr: instantSchema.nullable().describe('Null without live data'),
  plannedDep: instantSchema.nullable().describe('Null at the last stop and at an extra stop'),
  dep: instantSchema.nullable().describe('Null without live data'),
  delayMin: z.int().nullable().describe('Of the arrival, or else of the departure'),
  plannedPlatform: z.string().nullable(),
  platform: z.string().nullable().describe('The platform now expected; null if unknown'),
  cancelled: z.boolean().describe('The train does not call here at all'),
  arrCancelled: z.boolean(),
  depCancelled: z.boolean(),
  remarks: z.array(z.string()),
});
export type Stopover = z.infer<typeof stopoverSchema>;

export const demoSchema = z.boolean().describe('True for invented data from the built-in stand-in');

/** One train on one day, from its first stop to its last. */
export const runSchema = z.object({
  id: runIdSchema,
  trainType: z.enum(TRAIN_TYPES),
  trainNumber: z.string(),
  serviceDate: dateSchema,
  demo: demoSchema,
  stopovers: z.array(stopoverSchema).min(2),
});
export type Run = z.infer<typeof runSchema>;

export const readingSchema = z.object({
  fetchedAt: instantSchema.describe('When the source took this reading; the time of the reply if there is no source'),
  demo: demoSchema,
  stopovers: z.array(stopoverSchema).min(2),
});
export type Reading = z.infer<typeof readingSchema>;

export const segmentSchema = z.object({
  fromEva: z.string(),
  toEva: z.string(),
  points: z.array(z.tuple([z.number(), z.number()])).min(2),
  straight: z.boolean().describe('True where a gap in the track data is bridged by a straight line'),
});
export type Segment = z.infer<typeof segmentSchema>;

export const shapeSchema = z.object({ demo: demoSchema, segments: z.array(segmentSchema) });
export type Shape = z.infer<typeof shapeSchema>;

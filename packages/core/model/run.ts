import * as z from 'zod';
import { TRAIN_TYPES } from './train.ts';

export const instantSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();
export const runIdSchema = z.string().min(1).max(100);

/** One stop of a train at a station. Planned and live values are kept apart, and null is unknown. */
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
  arrPlatform: z
    .object({ planned: z.string().nullable(), expected: z.string().nullable() })
    .nullable()
    .describe("Null unless the arrival's platforms differ from the two above, which are then the departure's"),
  canBoard: z.boolean().describe('False where the train only sets down'),
  canAlight: z.boolean().describe('False where the train only picks up'),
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

const trainSchema = z.object({ trainType: z.enum(TRAIN_TYPES), trainNumber: z.string() });

export const messageSchema = z.object({ header: z.string(), text: z.string().nullable() });
export type Message = z.infer<typeof messageSchema>;

/** All that the live source knows of a run. */
export const readingSchema = z.object({
  isReported: z.boolean().describe('The source has spoken of this train. If not, the stops are as planned'),
  fetchedAt: instantSchema.describe('When the source last spoke of this train; if it never has, as sourceAt'),
  sourceAt: instantSchema.describe('When the source last spoke of any train; the time of the reply if there is none'),
  serviceDate: dateSchema,
  demo: demoSchema,
  stopovers: z.array(stopoverSchema).min(2),
  messages: z.array(messageSchema).describe("About the whole train. Each header is also among a stop's remarks"),
  coupledWith: z.array(trainSchema),
  replacement: trainSchema.extend({ runId: runIdSchema }).nullable().describe('The train that runs in its place'),
});
export type Reading = z.infer<typeof readingSchema>;

export const liveReplySchema = readingSchema.extend({
  now: instantSchema.describe("The server's clock, by which the reading's age is told"),
});
export type LiveReply = z.infer<typeof liveReplySchema>;

/**
 * This header of a live reply is a hash of its stops, the same for every client. A request that repeats it is answered
 * without `stopovers` while they are unchanged. An ETag would not do, since the reading's ages change all the time.
 */
export const STOPOVERS_TAG = 'stopovers-tag';
export const conditionalLiveReplySchema = liveReplySchema.extend({
  stopovers: readingSchema.shape.stopovers
    .optional()
    .describe(`Left out only if the request's ${STOPOVERS_TAG} header equals that of the reply`),
});

const passSchema = z.object({
  eva: z.string(),
  name: z.string(),
  metres: z.number().describe("Along the segment's points"),
  rank: z.int().describe('Among all stations; the lower, the more important'),
});
export type Pass = z.infer<typeof passSchema>;

export const segmentSchema = z.object({
  fromEva: z.string(),
  toEva: z.string(),
  points: z.array(z.tuple([z.number(), z.number()])).min(2),
  straight: z.boolean().describe('True where a gap in the track data is bridged by a straight line'),
  passes: z.array(passSchema).optional().describe('The stations that the train passes without stopping, in order'),
});
export type Segment = z.infer<typeof segmentSchema>;

export const shapeSchema = z.object({ demo: demoSchema, segments: z.array(segmentSchema) });
export type Shape = z.infer<typeof shapeSchema>;

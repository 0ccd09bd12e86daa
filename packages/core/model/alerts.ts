import * as z from 'zod';
import { dateSchema, demoSchema, instantSchema, runIdSchema } from './run.ts';
import { TRAIN_TYPES } from './train.ts';

export const MAX_SUBSCRIPTIONS = 200;
/** Below the 30 s after which many proxies and carriers drop a silent connection. */
export const MAX_WAIT_SECONDS = 25;
/** Per reply, so that their acknowledgement fits a request. */
export const MAX_EVENTS = 100;

const evaSchema = z.string().min(1).max(100).nullable();
const stationNameSchema = z.string().min(1).max(200);

/** All that the server learns of a trip. Any other field is refused. */
export const mirrorSchema = z.strictObject({
  trainType: z.enum(TRAIN_TYPES),
  trainNumber: z.string().regex(/^(0|[1-9]\d{0,4})$/),
  boardingDate: dateSchema,
  originEva: evaSchema,
  originName: stationNameSchema,
  destEva: evaSchema,
  destName: stationNameSchema,
  plannedDeparture: instantSchema.max(40).nullable(),
  plannedArrival: instantSchema.max(40).nullable(),
  remoteTripId: runIdSchema.nullable().describe('Where it is null or stale, the server looks for the run itself'),
  demo: demoSchema,
});
export type Mirror = z.infer<typeof mirrorSchema>;
export type MirroredTrip = Mirror & { id: string };

/** In the order of delivery. The gravest comes last, and so lies on top of the others. */
export const ALERT_KINDS = ['arrivalPlatform', 'delay', 'departurePlatform', 'cancellation'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const alertEventSchema = z.object({
  id: z.uuid(),
  tripId: z.uuid(),
  kind: z.enum(ALERT_KINDS),
  title: z.string(),
  body: z.string(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

export const registrationSchema = z.object({ anonId: z.string().describe('A secret; send it as a bearer token') });
export const subscriptionParamsSchema = z.object({ tripId: z.uuid() });
export const subscriptionSchema = z.object({ tripId: z.uuid(), active: z.boolean() });

export const eventsQuerySchema = z.object({
  wait: z.coerce.number().min(0).max(MAX_WAIT_SECONDS).default(0).describe('Seconds to wait for a first event'),
});
export const eventsReplySchema = z.object({
  events: z.array(alertEventSchema),
  tripIds: z.array(z.uuid()).describe('The trips that the server holds for this id'),
});
export const acknowledgementSchema = z.strictObject({ eventIds: z.array(z.uuid()).max(MAX_EVENTS) });
export const acknowledgedSchema = z.object({ acknowledged: z.int().describe('How many of them were still waiting') });

import * as z from 'zod';
import { dateSchema, demoSchema, runIdSchema, runSchema } from './run.ts';
import { parseTrainNumber, parseTrainType, UNSUPPORTED_TYPE_MESSAGE } from './train.ts';

function parsedText<Value>(parse: (text: string) => Value | null, message: string): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null) context.addIssue(message);
    return value ?? z.NEVER;
  });
}

export const trainTypeSchema = parsedText(parseTrainType, UNSUPPORTED_TYPE_MESSAGE);
export const trainNumberSchema = parsedText(parseTrainNumber, 'A train number has 1 to 5 digits, and is not 0');

export const runQuerySchema = z.object({ type: trainTypeSchema, number: trainNumberSchema, date: dateSchema });
export const runParamsSchema = z.object({ id: runIdSchema });

export const runsReplySchema = z.object({ demo: demoSchema, runs: z.array(runSchema) });
export const ridesReplySchema = z.object({
  demo: demoSchema,
  rides: z.array(z.object({ run: runSchema, from: z.int(), to: z.int() })),
});
export const errorReplySchema = z.object({
  error: z.string(),
  reason: z
    .literal('outsideTimetable')
    .optional()
    .describe('The timetable does not cover that date, but a later one may'),
});

export const dataNoticeSchema = z.object({ subject: z.string(), credit: z.string() });
export type DataNotice = z.infer<typeof dataNoticeSchema>;

export const serverInfoSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  now: z.iso.datetime(),
  demo: demoSchema,
  hasLiveSource: z
    .boolean()
    .default(true)
    .describe('False if the server knows only the timetable, so no alert can come'),
  notices: z.array(dataNoticeSchema).describe('Source and licence of each data set that is loaded'),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_SECONDS } from '@tjt/core/timetable/schedule';
import JSON5 from 'json5';
import * as z from 'zod';
import { checkSource, sourceLabel, withoutAddresses } from '../input/address.ts';
import { isUrl } from '../input/fetch-bytes.ts';
import { asInputError, InputError } from '../input/input-error.ts';
import { SOURCE_KINDS } from './kinds.ts';

/** Stands for "2024-10" and the like in the address of a month's history. */
export const MONTH_PLACEHOLDER = '{month}';

const MAX_FILE_BYTES = 100_000;

const locationSchema = z.string().trim().min(1);
const locationsSchema = z.preprocess(
  value => (typeof value === 'string' ? [value] : value),
  z.array(locationSchema, 'give a list of addresses or paths').min(1)
);
const note = z.string().optional();
const common = { from: locationsSchema, credit: z.string().trim().min(1).optional(), note };
const imported = { ...common, everySeconds: z.number().min(0.1).default(DAY_SECONDS) };
const live = { ...common, from: locationsSchema.refine(from => from.length === 1, 'give exactly one address') };

const sourcesSchema = z.strictObject({
  note,
  timetable: z.strictObject(imported).optional(),
  track: z.strictObject(imported).optional(),
  punctuality: z.strictObject({ ...imported, months: z.int().min(2).max(60).default(6) }).optional(),
  realtime: z
    .strictObject({
      ...live,
      timetable: locationSchema.optional(),
      everySeconds: z.number().min(0.1).max(3600).optional(),
    })
    .optional(),
  boards: z
    .strictObject({ ...live, everySeconds: z.number().optional(), ratePerMinute: z.int().min(1).optional() })
    .optional(),
});

export type Sources = z.infer<typeof sourcesSchema>;

async function parseFile(file: string): Promise<Sources> {
  if ((await stat(file)).size > MAX_FILE_BYTES) throw new Error('this is too large to be a sources file');
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  // Unlike JSON.parse, JSON5 does not quote the text in its errors, and the text may hold keys.
  const parsed = sourcesSchema.safeParse(JSON5.parse(text));
  if (parsed.success) return parsed.data;
  const [{ path: keys, message }] = parsed.error.issues;
  throw new Error(withoutAddresses(keys.length > 0 ? `${keys.join('.')}: ${message}` : message));
}

/** Checks an address, or resolves a path from the sources file's folder. */
function locate(location: string, file: string, key: string): string {
  const subject = `${file}: ${key}`;
  const placeholders = location.match(/{[^}]*}/g) ?? [];
  if (placeholders.some(found => found !== MONTH_PLACEHOLDER || key !== 'punctuality.from')) {
    throw new InputError(subject, `the only placeholder is ${MONTH_PLACEHOLDER}, in punctuality.from`);
  }
  const folder = path.dirname(file);
  checkSource(subject, location, folder);
  return isUrl(location) ? location : path.resolve(folder, location);
}

/** What the operator has listed. Any mistake is an InputError that names its place, and quotes no address. */
export async function readSourcesFile(file: string): Promise<Sources> {
  checkSource('--sources', file);
  const sources = await parseFile(file).catch(error => {
    throw asInputError(sourceLabel(file), error);
  });

  if (!SOURCE_KINDS.some(kind => sources[kind])) throw new InputError(file, 'it names no source');
  for (const kind of SOURCE_KINDS) {
    const source = sources[kind];
    if (source) source.from = source.from.map(location => locate(location, file, `${kind}.from`));
  }
  const { realtime } = sources;
  if (realtime?.timetable) realtime.timetable = locate(realtime.timetable, file, 'realtime.timetable');
  return sources;
}

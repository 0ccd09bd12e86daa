import { InputError } from '../../input/input-error.ts';
import { type InputFile, readText } from '../../input/input-file.ts';
import { formatSize } from '../../input/progress.ts';
import type { Tags } from './attributes.ts';
import { CREDITS } from './credits.ts';
import { GeometryError, type LineCollector } from './line-collector.ts';

/** A file is parsed whole. All of DB's network takes 17 MB. */
const MAX_GEOJSON_BYTES = 300e6;

interface GeoJson {
  type?: unknown;
  name?: unknown;
  features?: unknown;
  geometry?: unknown;
  properties?: unknown;
}

function tagsOf(properties: unknown): Tags {
  const tags = new Map<string, unknown>();
  for (const [name, value] of Object.entries(properties ?? {})) tags.set(name.toLowerCase(), value);
  return name => {
    const value = tags.get(name);
    return value === undefined || typeof value === 'object' ? '' : String(value).trim().toLowerCase();
  };
}

function featuresOf(document: GeoJson | null, label: string): (GeoJson | null)[] {
  if (Array.isArray(document?.features)) return document.features;
  if (document?.type === 'Feature') return [document];
  if (typeof document?.type === 'string' && document.type !== 'FeatureCollection') return [{ geometry: document }];
  throw new InputError(label, 'this is JSON, but not GeoJSON: it has no list of features');
}

/** Adds the document's lines to the collector and returns the credits that they need. */
export function collectGeoJson(document: unknown, label: string, collector: LineCollector): string[] {
  const credits = new Set<string>();
  featuresOf(document as GeoJson | null, label).forEach((feature, index) => {
    try {
      const tags = tagsOf(feature?.properties);
      if (collector.add(feature?.geometry, tags) === 0) return;
      if (tags('strecke_nr') || tags('streckennummer')) credits.add(CREDITS.db);
      else credits.add(tags('railway') ? CREDITS.openStreetMap : CREDITS.unknown);
    } catch (error) {
      throw error instanceof GeometryError ? new InputError(label, `feature ${index + 1}: ${error.message}`) : error;
    }
  });
  if (credits.size === 0) throw new InputError(label, 'it has no LineString or MultiLineString');
  return [...credits];
}

async function parseJson(file: InputFile): Promise<unknown> {
  if (file.size > MAX_GEOJSON_BYTES) {
    throw new InputError(file.label, `it is larger than ${formatSize(MAX_GEOJSON_BYTES)}; split it into several files`);
  }
  const text = (await Array.fromAsync(readText(file))).join('');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(file.label, `this is not valid JSON (${(error as Error).message.replace(/\s+/g, ' ')})`);
  }
}

export async function readGeoJson(file: InputFile, collector: LineCollector): Promise<string[]> {
  return collectGeoJson(await parseJson(file), file.label, collector);
}

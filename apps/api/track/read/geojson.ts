import { parseChunked, type ParseChunkedState } from '@discoveryjs/json-ext';
import { InputError } from '../../input/input-error.ts';
import { type InputFile, readText } from '../../input/input-file.ts';
import { formatSize } from '../../input/progress.ts';
import type { Tags } from './attributes.ts';
import { CREDITS } from './credits.ts';
import { GeometryError, type LineCollector } from './line-collector.ts';

/** The lines that are kept must fit in memory. All of DB's network takes 17 MB. */
const MAX_GEOJSON_BYTES = 300e6;
/** A file is read feature by feature, but each feature is parsed whole. */
const MAX_FEATURE_BYTES = 30e6;

interface GeoJson {
  type?: unknown;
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

function creditFor(tags: Tags): string {
  if (tags('strecke_nr') || tags('streckennummer')) return CREDITS.db;
  return tags('railway') ? CREDITS.openStreetMap : CREDITS.unknown;
}

function featuresOf(document: GeoJson | null, label: string): (GeoJson | null)[] {
  if (Array.isArray(document?.features)) return document.features;
  if (document?.type === 'Feature') return [document];
  if (typeof document?.type === 'string' && document.type !== 'FeatureCollection') return [{ geometry: document }];
  throw new InputError(label, 'this is JSON, but not GeoJSON: it has no list of features');
}

/** Passes one document's features on to the collector, and notes the credits that they need. */
class FeatureReader {
  private readonly label: string;
  private readonly collector: LineCollector;
  private readonly credits = new Set<string>();
  private featureCount = 0;

  constructor(label: string, collector: LineCollector) {
    this.label = label;
    this.collector = collector;
  }

  add(feature: GeoJson | null): void {
    this.featureCount++;
    const tags = tagsOf(feature?.properties);
    try {
      if (this.collector.add(feature?.geometry, tags) > 0) this.credits.add(creditFor(tags));
    } catch (error) {
      if (!(error instanceof GeometryError)) throw error;
      throw new InputError(this.label, `feature ${this.featureCount}: ${error.message}`);
    }
  }

  /** Adds the features that are still in the document, and returns the credits. */
  finish(document: unknown): string[] {
    for (const feature of featuresOf(document as GeoJson | null, this.label)) this.add(feature);
    if (this.credits.size === 0) throw new InputError(this.label, 'it has no LineString or MultiLineString');
    return [...this.credits];
  }
}

/** Adds the document's lines to the collector and returns the credits that they need. */
export function collectGeoJson(document: unknown, label: string, collector: LineCollector): string[] {
  return new FeatureReader(label, collector).finish(document);
}

/** Does the same for a file. Each feature is taken out of the growing document as soon as it is complete. */
export async function readGeoJson(file: InputFile, collector: LineCollector): Promise<string[]> {
  if (file.size > MAX_GEOJSON_BYTES) {
    throw new InputError(file.label, `it is larger than ${formatSize(MAX_GEOJSON_BYTES)}; split it into several files`);
  }
  const reader = new FeatureReader(file.label, collector);
  let lastTakenAt = 0;

  function takeFeatures({ currentRootValue, consumed }: ParseChunkedState): void {
    const features = (currentRootValue as GeoJson | null | undefined)?.features;
    if (Array.isArray(features) && features.length > 1) {
      // The parser may still be filling the last one.
      for (const feature of features.splice(0, features.length - 1)) reader.add(feature);
      lastTakenAt = consumed;
    } else if (consumed - lastTakenAt > MAX_FEATURE_BYTES) {
      const limit = formatSize(MAX_FEATURE_BYTES);
      throw new InputError(file.label, `one feature is larger than ${limit}; split it into a feature for each line`);
    }
  }

  // Only this callback tells a whole document from one that is cut off after a bracket.
  const completed: unknown[] = [];
  try {
    await parseChunked(readText(file), {
      onChunk: (_size, _chunk, _pending, state) => takeFeatures(state),
      onRootValue: document => completed.push(document),
    });
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new InputError(file.label, `this is not valid JSON (${error.message.replace(/\s+/g, ' ')})`);
  }
  if (completed.length === 0) throw new InputError(file.label, 'this is not valid JSON (its end is missing)');
  return reader.finish(completed[0]);
}

import { prepareDataDir } from '../db/replace.ts';
import { sourceLabel } from '../input/download.ts';
import { InputError } from '../input/input-error.ts';
import { formatCount, type Log } from '../input/progress.ts';
import { buildNetwork } from './network/build-network.ts';
import { TooDenseError } from './network/links.ts';
import { writeNetworkFile } from './network/network-file.ts';
import type { Network } from './network/network.ts';
import { describeLineCount, LineCollector } from './read/line-collector.ts';
import { readSource } from './read/read-source.ts';

function describeDropped({ dropped }: LineCollector): string {
  return [...dropped].map(([reason, count]) => `${formatCount(count)} ${reason}`).join(', ') || 'nothing';
}

function describeSize({ edgeMetres, edgeIsland }: Network): string {
  const islands = Map.groupBy(edgeMetres, (_, edge) => edgeIsland[edge]);
  const lengths = [...islands.values()].map(edges => edges.reduce((sum, metres) => sum + metres));
  const total = lengths.reduce((sum, metres) => sum + metres);
  const largest = lengths.reduce((a, b) => Math.max(a, b));
  return `${formatCount(Math.round(total / 1000))} km, ${((100 * largest) / total).toFixed(1)} % of it in one piece`;
}

function joinLines(collector: LineCollector, label: string): Network {
  if (collector.lines.length === 0)
    throw new InputError(label, `no line is usable; dropped ${describeDropped(collector)}`);
  try {
    return buildNetwork(collector.lines);
  } catch (error) {
    throw error instanceof TooDenseError ? new InputError(label, error.message) : error;
  }
}

/** Makes one network of all the sources. It replaces the earlier one only when everything has been read. */
export async function importTrack(sources: string[], dataDir: string, log: Log): Promise<void> {
  prepareDataDir(dataDir);
  const collector = new LineCollector();
  const credits = new Set<string>();
  for (const source of sources) for (const credit of await readSource(source, collector, log)) credits.add(credit);

  log('Joining the lines…');
  const network = joinLines(collector, sources.map(sourceLabel).join(', '));
  await writeNetworkFile(dataDir, { network, credits: [...credits] });
  log(`Kept ${describeLineCount(collector.lines.length)}: ${describeSize(network)}.`);
  log(`Dropped ${describeDropped(collector)}.`);
}

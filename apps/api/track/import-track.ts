import { prepareDataDir } from '../db/replace.ts';
import { sourceLabel } from '../input/address.ts';
import { InputError, RefusedError } from '../input/input-error.ts';
import { formatCount, type Log } from '../input/progress.ts';
import { buildNetwork } from './network/build-network.ts';
import { TooDenseError } from './network/links.ts';
import { writeNetworkFile } from './network/network-file.ts';
import { islandMetres, type Network } from './network/network.ts';
import { describeLineCount, LineCollector } from './read/line-collector.ts';
import { readSource } from './read/read-source.ts';
import { reasonToRefuse } from './track-guard.ts';

function describeDropped({ dropped }: LineCollector): string {
  return [...dropped].map(([reason, count]) => `${formatCount(count)} ${reason}`).join(', ') || 'nothing';
}

function describeSize(network: Network): string {
  const lengths = islandMetres(network);
  const total = lengths.reduce((sum, metres) => sum + metres);
  return `${formatCount(Math.round(total / 1000))} km, ${((100 * lengths[0]) / total).toFixed(1)} % of it in one piece`;
}

function joinLines(collector: LineCollector, label: string): Network {
  if (collector.lines.length === 0) {
    throw new InputError(label, `no line is usable; dropped ${describeDropped(collector)}`);
  }
  try {
    return buildNetwork(collector.lines);
  } catch (error) {
    throw error instanceof TooDenseError ? new InputError(label, error.message) : error;
  }
}

/** Makes one network of all the sources. Without `force`, it replaces the earlier one only if it is no worse. */
export async function importTrack(sources: string[], dataDir: string, log: Log, { force = false } = {}): Promise<void> {
  prepareDataDir(dataDir);
  const collector = new LineCollector();
  const credits = new Set<string>();
  for (const source of sources) for (const credit of await readSource(source, collector, log)) credits.add(credit);

  log('Joining the lines…');
  const label = sources.map(sourceLabel).join(', ');
  const network = joinLines(collector, label);
  const reason = force ? null : await reasonToRefuse(network, dataDir);
  if (reason) throw new RefusedError(label, reason);

  await writeNetworkFile(dataDir, { network, credits: [...credits] });
  log(`Kept ${describeLineCount(collector.lines.length)}: ${describeSize(network)}.`);
  log(`Dropped ${describeDropped(collector)}.`);
}

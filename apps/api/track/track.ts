import type { DataNotice } from '@tjt/core/model/api';
import type { Segment, Stopover } from '@tjt/core/model/run';
import { buildNetwork } from './network/build-network.ts';
import { checksumOf, type CreditedNetwork, NETWORK_FILE, readNetworkFile } from './network/network-file.ts';
import { CREDITS } from './read/credits.ts';
import { collectGeoJson } from './read/geojson.ts';
import { LineCollector } from './read/line-collector.ts';
import { Router } from './routing/router.ts';
import { shapeRun } from './routing/shape.ts';

/** The imported network's name in the data folder. */
export const TRACK_FILE = NETWORK_FILE.name;

/** The track of all of Germany, from DB InfraGO. */
export const GERMAN_TRACK_URL = 'https://mobilithek.info/mdp-api/files/aux/922109165921083392/Infrastrukturdaten.zip';

export interface Track {
  builtIn: boolean;
  /** Changes whenever the network does. */
  version: string;
  notices: DataNotice[];
  /** One segment from each stop that the run serves to the next. Each starts exactly where the one before ends. */
  shapeOf(stopovers: readonly Stopover[]): Segment[];
}

async function builtInNetwork(): Promise<CreditedNetwork> {
  const { CORRIDOR_NETWORK } = await import('railroute-ts/networks/corridor');
  const collector = new LineCollector();
  collectGeoJson(CORRIDOR_NETWORK, 'railroute-ts', collector);
  return { network: buildNetwork(collector.lines), credits: [CREDITS.builtIn] };
}

export function trackOn({ network, credits }: CreditedNetwork, builtIn = false): Track {
  const router = new Router(network);
  return {
    builtIn,
    version: checksumOf(network).slice(0, 16),
    notices: credits.map(credit => ({ subject: 'Track', credit })),
    shapeOf: stopovers => shapeRun(router, stopovers),
  };
}

export async function builtInTrack(): Promise<Track> {
  return trackOn(await builtInNetwork(), true);
}

/** The imported network, or else the built-in one. */
export async function openTrack(dataDir: string): Promise<Track> {
  const imported = readNetworkFile(dataDir);
  return imported ? trackOn(imported) : builtInTrack();
}

import { createHash } from 'node:crypto';
import type { DataNotice } from '@tjt/core/model/api';
import { type DataFile, readDataFile } from '../../db/data-file.ts';
import { replaceDataFile } from '../../db/replace.ts';
import type { Network } from './network.ts';

export const NETWORK_FILE: DataFile = {
  name: 'track.sqlite',
  formatVersion: 1,
  schema: `
    CREATE TABLE columns (name TEXT PRIMARY KEY, bytes BLOB NOT NULL);
    CREATE TABLE credits (credit TEXT PRIMARY KEY);
    CREATE TABLE checksum (sha256 TEXT NOT NULL);`,
};

const COLUMN_TYPES = {
  x: Float32Array,
  y: Float32Array,
  edgeFirstPoint: Uint32Array,
  edgeMetres: Float32Array,
  edgeKmh: Uint16Array,
  edgeTraits: Uint8Array,
  edgeIsland: Uint32Array,
  arcFirstTurn: Uint32Array,
  turnArc: Uint32Array,
  turnDegrees: Uint8Array,
  turnGapMetres: Uint16Array,
} satisfies Record<keyof Network, unknown>;
const COLUMNS = Object.keys(COLUMN_TYPES) as (keyof Network)[];

export interface CreditedNetwork {
  network: Network;
  credits: DataNotice['credit'][];
}

export function checksumOf(network: Network): string {
  return COLUMNS.reduce((hash, name) => hash.update(network[name]), createHash('sha256')).digest('hex');
}

export function writeNetworkFile(dataDir: string, { network, credits }: CreditedNetwork): Promise<void> {
  return replaceDataFile(dataDir, NETWORK_FILE, db => {
    for (const name of COLUMNS) {
      const { buffer, byteOffset, byteLength } = network[name];
      db.prepare('INSERT INTO columns VALUES (?, ?)').run(name, Buffer.from(buffer, byteOffset, byteLength));
    }
    for (const credit of credits) db.prepare('INSERT INTO credits VALUES (?)').run(credit);
    db.prepare('INSERT INTO checksum VALUES (?)').run(checksumOf(network));
  });
}

/** Null if no track was imported. */
export function readNetworkFile(dataDir: string): CreditedNetwork | null {
  return readDataFile(dataDir, NETWORK_FILE, db => {
    const column = db.prepare<[string], Buffer>('SELECT bytes FROM columns WHERE name = ?').pluck();
    // The copy gives each column a buffer of its own, aligned for its type.
    const entries = COLUMNS.map(name => [name, new COLUMN_TYPES[name](new Uint8Array(column.get(name) ?? []).buffer)]);
    const network = Object.fromEntries(entries) as Network;
    if (db.prepare('SELECT sha256 FROM checksum').pluck().get() !== checksumOf(network)) {
      throw new Error('its checksum does not match');
    }
    const credits = db.prepare<[], string>('SELECT credit FROM credits ORDER BY rowid').pluck().all();
    db.close();
    return { network, credits };
  });
}

import { hash, randomBytes } from 'node:crypto';
import { DAY } from '@tjt/core/time/instant';
import type { Database } from 'better-sqlite3';

/** How long an id outlives its registration and its last trip. */
const ID_LIFETIME = 30 * DAY;

/** In whole days, since the minute would give away when an erased trip arrived. */
function keptUntil(lastUse: number): number {
  return Math.ceil((lastUse + ID_LIFETIME) / DAY) * DAY;
}

/** A phone's number in the database. It is never reused, and never leaves the server. */
export type Device = number;

export interface Devices {
  /** Returns a new anonymous id, of which only the hash is kept. */
  register(now: number): string;
  find(anonId: string): Device | null;
  keepBeyond(device: Device, instant: number): void;
  /** Returns how many it erased. */
  eraseExpired(now: number, limit: number): number;
}

// 256 random bits cannot be guessed, so the hash needs neither salt nor slowness.
const hashOf = (anonId: string): Buffer => hash('sha256', anonId, 'buffer');

export function devicesIn(db: Database): Devices {
  const insert = db.prepare('INSERT INTO devices (secret_hash, kept_until) VALUES (?, ?)');
  const select = db.prepare<[Buffer], Device>('SELECT id FROM devices WHERE secret_hash = ?').pluck();
  const keep = db.prepare('UPDATE devices SET kept_until = max(kept_until, ?) WHERE id = ?');
  const erase = db.prepare('DELETE FROM devices WHERE id IN (SELECT id FROM devices WHERE kept_until <= ? LIMIT ?)');

  return {
    register(now) {
      const anonId = randomBytes(32).toString('base64url');
      insert.run(hashOf(anonId), keptUntil(now));
      return anonId;
    },
    find: anonId => select.get(hashOf(anonId)) ?? null,
    keepBeyond: (device, instant) => void keep.run(keptUntil(instant), device),
    eraseExpired: (now, limit) => erase.run(now, limit).changes,
  };
}

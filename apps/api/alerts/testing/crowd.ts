import { randomUUID } from 'node:crypto';
import type { Mirror } from '@tjt/core/model/alerts';
import type { Run } from '@tjt/core/model/run';
import { planOf } from '@tjt/core/journey/leg';
import { openAlertsFile } from '../alerts-file.ts';
import { devicesIn } from '../devices.ts';
import { subscriptionsIn } from '../subscriptions.ts';

export function mirrorOn(run: Run, from = 0, to = run.stopovers.length - 1): Mirror {
  return { ...planOf({ run, from, to }), remoteTripId: run.id, demo: run.demo };
}

/** Stores that many subscriptions, each from a phone of its own, as the routes would. Returns the phones' ids. */
export function storeCrowd(dataDir: string, now: number, size: number, mirrorOf: (index: number) => Mirror): string[] {
  const db = openAlertsFile(dataDir);
  db.exec('PRAGMA cache_size = -500000; PRAGMA temp_store = MEMORY');
  const devices = devicesIn(db);
  const subscriptions = subscriptionsIn(db, devices);
  const anonIds = db.transaction(() =>
    Array.from({ length: size }, (_, index) => {
      const anonId = devices.register(now);
      subscriptions.save(devices.find(anonId)!, randomUUID(), mirrorOf(index));
      return anonId;
    })
  )();
  db.close();
  return anonIds;
}

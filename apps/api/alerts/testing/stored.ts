import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ALERTS_FILE } from '../alerts-file.ts';

/** Every byte of the alerts' database and its journal, as text. */
export function storedText(dataDir: string) {
  const names = readdirSync(dataDir).filter(name => name.startsWith(ALERTS_FILE));
  return names.map(name => readFileSync(path.join(dataDir, name), 'utf8')).join('');
}

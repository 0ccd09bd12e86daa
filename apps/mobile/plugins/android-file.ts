import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Writes a file under android/app/src/main. */
export const withAndroidFile: ConfigPlugin<{ name: string; text: string }> = (config, { name, text }) =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const file = path.join(mod.modRequest.platformProjectRoot, 'app/src/main', name);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, text);
      return mod;
    },
  ]);

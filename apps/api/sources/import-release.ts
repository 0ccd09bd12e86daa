import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Log } from '../input/progress.ts';
import { IMPORT_PROCESS } from '../installation.ts';
import type { ReleaseFile } from './fetch-release.ts';
import type { ImportFault, ImportMessage } from './import-process.ts';
import type { ImportJob } from './run-import.ts';

/** Imports in another process, so that requests stay fast and a crash harms nothing. Null if it succeeded. */
export async function importRelease(
  files: ReleaseFile[],
  job: Pick<ImportJob, 'kind' | 'dataDir' | 'now'>,
  log: Log
): Promise<ImportFault | null> {
  const withLabels = (text: string): string =>
    files.reduce((result, { localPath, label }) => result.replaceAll(localPath, () => label), text);

  const child = fork(IMPORT_PROCESS, { stdio: ['ignore', 'ignore', 'ignore', 'ipc'], execArgv: [] });
  let outcome: ImportFault | undefined;
  child.on('message', (message: ImportMessage) => {
    if ('line' in message) log(withLabels(message.line));
    else outcome = { ...message, fault: withLabels(message.fault) };
  });
  child.send({ ...job, sources: files.map(file => file.localPath), force: false } satisfies ImportJob);

  const [code, signal] = await once(child, 'close');
  if (code === 0) return null;
  return outcome ?? { fault: `The import ended with ${signal ?? `code ${code}`}; is memory short?`, isRefusal: false };
}

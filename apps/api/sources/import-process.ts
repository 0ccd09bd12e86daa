// The process in which the server has an import done. It is given local paths only, and so never sees a key.
import { once } from 'node:events';
import { RefusedError } from '../input/input-error.ts';
import { type ImportJob, runImport } from './run-import.ts';

export interface ImportFault {
  fault: string;
  isRefusal: boolean;
  reviewOn?: string;
}

export type ImportMessage = { line: string } | ImportFault;

function send(message: ImportMessage): Promise<unknown> {
  return new Promise(resolve => process.send!(message, resolve));
}

// Without its server, the import has no folder to write to.
process.once('disconnect', () => process.exit(1));

const [job] = (await once(process, 'message')) as [ImportJob];
let sent: Promise<unknown> | undefined;
try {
  await runImport(job, line => void (sent = send({ line })));
  await sent;
  process.exit(0);
} catch (error) {
  const isRefusal = error instanceof RefusedError;
  await send({ fault: (error as Error).message, isRefusal, reviewOn: isRefusal ? error.reviewOn : undefined });
  process.exit(1);
}

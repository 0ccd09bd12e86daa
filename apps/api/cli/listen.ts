import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { asInputError, InputError } from '../input/input-error.ts';

const LISTEN_CAUSES: Record<string, string> = {
  EADDRINUSE: 'the port is in use; choose another with --port',
  EADDRNOTAVAIL: 'this machine has no such address',
};

/** Listens until a signal ends the process. Resolves with the server's address. */
export async function listen(app: FastifyInstance, host: string, port: number): Promise<string> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const subject = `Cannot listen on ${host} port ${port}`;
    const cause = LISTEN_CAUSES[error.code ?? ''];
    throw cause ? new InputError(subject, cause) : asInputError(subject, error);
  });
  // Ctrl-C arrives twice, from the terminal and from the launcher. Node's own winding down would drop these handlers
  // and let the second one kill the process, so we leave by `exit`.
  let stopping: Promise<never> | undefined;
  const stop = (): void => void (stopping ??= app.close().then(() => process.exit(0)));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);

  const { address, family, port: chosenPort } = app.server.address() as AddressInfo;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${chosenPort}`;
}

import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Answer {
  status: number;
  ms: number;
}

/** One connection to a port on loopback. Node's own client costs as much as the server, and so could not flood it. */
async function openConnection(port: number) {
  const socket = connect({ host: '127.0.0.1', port, noDelay: true });
  await once(socket, 'connect');
  let reply = Promise.withResolvers<number>();
  let status = 0;
  let missingBytes = 0;
  socket.on('error', error => reply.reject(error));
  socket.on('data', (chunk: Buffer) => {
    if (missingBytes === 0) {
      const head = chunk.toString('latin1', 0, chunk.indexOf('\r\n\r\n') + 4);
      status = Number(head.split(' ', 2)[1]);
      missingBytes = head.length + Number(/content-length: (\d+)/i.exec(head)![1]);
    }
    missingBytes -= chunk.length;
    if (missingBytes === 0) reply.resolve(status);
  });

  const connection = {
    /** Resolves with the status once the whole reply is in. */
    get(path: string, header = '') {
      reply = Promise.withResolvers();
      socket.write(
        `GET ${path} HTTP/1.1\r\nHost: localhost\r\nAccept-Encoding: gzip\r\n${header && `${header}\r\n`}\r\n`
      );
      return reply.promise;
    },
    close: () => socket.destroy(),
  };
  // Until it has answered, the server may not even have accepted the connection.
  await connection.get('/health');
  return connection;
}

/** Each of that many clients asks again as soon as it is answered, until `isOver`. */
export async function flood(
  port: number,
  clients: number,
  nextPath: () => string,
  isOver: (last: Answer) => boolean,
  headerOf?: (path: string) => string | undefined
) {
  const connections = [];
  while (connections.length < clients) connections.push(await openConnection(port));
  const answers: Answer[] = [];
  let hasEnded = false;
  await Promise.all(
    connections.map(async connection => {
      while (!hasEnded) {
        const start = performance.now();
        const path = nextPath();
        const answer = { status: await connection.get(path, headerOf?.(path)), ms: performance.now() - start };
        answers.push(answer);
        hasEnded ||= isOver(answer);
      }
      connection.close();
    })
  );
  return answers;
}

/** Sends the requests at a fixed rate whatever the server does, and times each from when it was due. */
export async function atSteadyRate(port: number, clients: number, paths: string[], perSecond: number) {
  const idle: Awaited<ReturnType<typeof openConnection>>[] = [];
  while (idle.length < clients) idle.push(await openConnection(port));
  const answers: Promise<Answer>[] = [];
  const start = performance.now();
  for (const [index, path] of paths.entries()) {
    const due = start + (1000 * index) / perSecond;
    while (performance.now() < due || idle.length === 0) await sleep(1);
    const connection = idle.shift()!;
    answers.push(
      connection
        .get(path)
        .then(status => ({ status, ms: performance.now() - due }))
        .finally(() => idle.push(connection))
    );
  }
  return Promise.all(answers).finally(() => idle.forEach(connection => connection.close()));
}

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Log } from '../input/progress.ts';

type ErrorHandler = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void;

function refusal(error: FastifyError): string {
  if (error.statusCode === 429) return 'Too many requests from this address';
  if (!hasZodFastifySchemaValidationErrors(error)) return 'The request is malformed';
  const [{ keyword, instancePath, message }] = error.validation;
  // The schemas' own messages are written for travellers, and name their field themselves.
  return keyword === 'custom' ? `${message}` : `${instancePath.slice(1)}: ${message}`;
}

/** Where an error arose, without its message, which could quote a request. */
export function origin(error: FastifyError): string {
  const frames = (error.stack ?? '').split('\n').filter(line => /^\s+at /.test(line));
  return [error.code ?? error.name, ...frames.map(frame => frame.trim())].join(' ');
}

/** The app takes any 4xx for "not found", so whatever is not the request's fault is a 503. */
export function errorHandler(log: Log): ErrorHandler {
  return (error, request, reply) => {
    const status = error.statusCode ?? 500;
    if (status < 500) {
      reply.code(status).send({ error: refusal(error) });
      return;
    }
    if (status !== 503) log(`${request.routeOptions.url} failed: ${origin(error)}`);
    reply.code(503).header('retry-after', 5).send({ error: 'The server cannot answer just now; try again shortly' });
  };
}

import { chooseLanguage, type Language } from '@tjt/core/text/translate';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** By Accept-Language; English without it. */
export function requestedLanguage(request: FastifyRequest): Language {
  return chooseLanguage(new Negotiator(request).languages());
}

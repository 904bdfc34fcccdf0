import { translate, type Language, type Problem } from '@housing/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseAway } from '../database/connect';
import { InvalidInput, notFound, Refusal } from '../refusal';
import { languageOf } from './admit';
import { MEGABYTE } from './readInput';

/** Fastify's own errors carry a status, as for a body that is too large or not JSON. */
function asRefusal(error: unknown, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 404) return notFound();
  if (statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / MEGABYTE;
    return new Refusal(413, 'requestTooLarge', { values: { megabytes } });
  }
  if (statusCode === 415) return new Refusal(415, 'requestTypeWrong');
  if (statusCode < 500) return new Refusal(statusCode, 'requestUnreadable');
  return isDatabaseAway(error)
    ? new Refusal(503, 'databaseUnavailable')
    : new Refusal(500, 'serverFault');
}

function describe(refusal: Refusal, language: Language): Problem {
  const { code, details } = refusal;
  const message = translate(language, code, details.values);
  if (refusal instanceof InvalidInput) return { code, message, fields: refusal.fields };
  return { code, message, fields: details.field ? { [details.field]: message } : undefined };
}

/** Answers any error as `{ code, message, fields? }`, in the caller's language. */
export function sendProblem(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = asRefusal(error, request);
  const { status, details } = refusal;
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'fault');
  if (details.waitMinutes) reply.header('retry-after', details.waitMinutes * 60);
  return reply.status(status).send(describe(refusal, languageOf(request)));
}

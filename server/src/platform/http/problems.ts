import { translate, type Language, type Problem } from '@housing/domain';
import { InvalidInput, Refusal } from '../refusal';

/** Fastify's own errors carry a status: a body that is too large, or not JSON. */
function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode >= 500) return new Refusal(500, 'serverFault');
  if (statusCode === 404) return new Refusal(404, 'notFound');
  return new Refusal(statusCode, statusCode === 413 ? 'requestTooLarge' : 'requestUnreadable');
}

export function describeError(
  error: unknown,
  language: Language,
): { status: number; problem: Problem } {
  if (error instanceof InvalidInput) {
    const message = translate(language, 'inputInvalid');
    return { status: 422, problem: { code: 'inputInvalid', message, fields: error.fields } };
  }
  const { status, code, details } = asRefusal(error);
  const message = translate(language, code, details.values);
  const fields = details.field ? { [details.field]: message } : undefined;
  return { status, problem: { code, message, fields } };
}

import { problemSchema, type Problem } from '@housing/domain';
import { isAxiosError } from 'axios';
import { t } from '@/i18n';

/** Why a call failed. `message` is always ready to show. */
export type Failure =
  | { kind: 'unreachable' | 'timedOut' | 'serverFault'; message: string }
  | { kind: 'signedOut' | 'refused'; message: string; status: number; problem: Problem };

export type Outcome<Reply> =
  { data: Reply; failure?: undefined } | { data?: undefined; failure: Failure };

function readProblem(body: unknown): Problem | undefined {
  try {
    // A refused download arrives as bytes.
    const json = body instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(body)) : body;
    return problemSchema.parse(json);
  } catch {
    return undefined;
  }
}

export function toFailure(error: unknown): Failure {
  if (!isAxiosError(error)) throw error;
  if (!error.response) {
    const kind = error.config?.signal?.aborted ? 'timedOut' : 'unreachable';
    return { kind, message: t(`common.${kind}`) };
  }
  const { status, data } = error.response;
  const problem = readProblem(data);
  if (!problem || status >= 500) {
    return { kind: 'serverFault', message: problem?.message ?? t('common.serverFault') };
  }
  const kind = status === 401 ? 'signedOut' : 'refused';
  return { kind, status, problem, message: problem.message };
}

/** Whether the server gave its verdict. If not, a write may or may not have happened. */
export function isAnswered(failure: Failure | undefined): boolean {
  return !failure || 'problem' in failure;
}

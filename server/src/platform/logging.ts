import type { FastifyError } from 'fastify';

type LoggedFault = Record<'type' | 'message' | 'stack', string>;

/** An error's message may quote the value that caused it, so only its kind and place are kept. */
function describeFault(error: FastifyError & { constraint?: string }): LoggedFault {
  const { name, code, constraint, cause, message, stack = '' } = error;
  const causeCode = (cause as { code?: string } | undefined)?.code;
  const frames = stack.replace(message, '').match(/^ +at .*/gm) ?? [];
  return {
    type: name,
    message: [code, causeCode, constraint].filter(Boolean).join(' '),
    stack: frames.join('\n'),
  };
}

export const privateLogger = { level: 'warn', serializers: { err: describeFault } };

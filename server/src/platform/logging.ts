import type { FastifyError, FastifyServerOptions } from 'fastify';

/** Database and mail errors quote the values they refused, so only their kind and place are kept. */
function describeFault(error: FastifyError): { type: string; message: string; stack: string } {
  const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.name, message: error.code ?? error.message, stack: frames.join('\n') };
}

export const privateLogger: FastifyServerOptions['logger'] = {
  level: 'warn',
  serializers: { err: describeFault },
};

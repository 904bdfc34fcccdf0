import type { FastifyInstance } from 'fastify';
import { contextOf } from './admit';

/** Names the route's pattern, never its address, which holds ids and search text. */
export function logEachRequest(app: FastifyInstance): void {
  // A logger of its own, because Fastify's lines at this level do quote addresses.
  const log = app.log.child({}, { level: 'info' });
  app.addHook('onResponse', async (request, reply) => {
    const line = {
      reqId: request.id,
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      role: contextOf(request).caller?.role,
    };
    log.info(line, 'request');
  });
}

import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { version } from '../../../package.json';
import type { Clock } from '../platform/clock';
import { languageOf, mountRoutes, type Gate } from '../platform/http/mountRoutes';
import { describeApi } from '../platform/http/openApi';
import { describeError } from '../platform/http/problems';
import type { Route } from '../platform/http/route';
import { notFound } from '../platform/refusal';

export interface HttpOptions {
  routes: readonly Route[];
  gate: Gate;
  clock: Clock;
  /** The web build of the app, served under /app. */
  webFolder?: string;
  logger?: FastifyServerOptions['logger'];
  /** The addresses of proxies whose X-Forwarded-For is believed, comma-separated. */
  trustProxy?: string;
}

async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  app.get('/', (_, reply) => reply.redirect('/app/'));
  await app.register(
    async (web) => {
      await web.register(fastifyStatic, { root, preCompressed: true });
      web.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
    },
    { prefix: '/app' },
  );
}

export async function createHttpApp(options: HttpOptions): Promise<FastifyInstance> {
  const { routes, gate, clock, webFolder, logger, trustProxy } = options;
  const app = Fastify({
    logger,
    trustProxy,
    logController: new LogController({ disableRequestLogging: true }),
  });
  await app.register(multipart);
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Photos are fetched with the bearer header and shown from memory.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // The demo is plain HTTP; in production the proxy in front decides.
        upgradeInsecureRequests: null,
      },
    },
  });

  // The app's "today" and countdowns follow this clock, not the phone's.
  app.addHook('onRequest', async (_, reply) => void reply.header('x-server-time', clock.now()));
  app.setErrorHandler((error, request, reply) => {
    const { status, problem } = describeError(error, languageOf(request));
    if (status >= 500) request.log.error({ err: error }, 'request failed');
    return reply.status(status).send(problem);
  });
  app.setNotFoundHandler(() => {
    throw notFound();
  });

  mountRoutes(app, routes, gate);
  const calls = routes.map(({ call }) => call);
  app.get('/openapi.json', () => describeApi(calls, version));
  if (webFolder) await serveWebApp(app, webFolder);
  return app;
}

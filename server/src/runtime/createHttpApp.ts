import compress from '@fastify/compress';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { version } from '../../../package.json';
import type { Clock } from '../platform/clock';
import type { Gate } from '../platform/http/admit';
import { mountRoutes } from '../platform/http/mountRoutes';
import { describeApi } from '../platform/http/openApi';
import { sendProblem } from '../platform/http/problems';
import { logEachRequest } from '../platform/http/requestLog';
import type { Route } from '../platform/http/route';
import { serveWebApp } from '../platform/http/webApp';
import { notFound } from '../platform/refusal';

export interface HttpOptions {
  routes: readonly Route[];
  gate: Gate;
  clock: Clock;
  /** The web build of the app, served under /app. */
  webFolder?: string;
  logger?: FastifyServerOptions['logger'];
  logsRequests: boolean;
  /** The addresses of proxies whose X-Forwarded-For is believed, comma-separated. */
  trustProxy?: string;
}

/** Only those that matter for data, because every poll on a weak signal pays for them. */
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

const RECEIVE_TIMEOUT_MS = 5 * 60_000;

async function serveApi(api: FastifyInstance, { routes, gate, clock }: HttpOptions): Promise<void> {
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
  api.addHook('onRequest', async (_, reply) => {
    // The app's "today" and countdowns follow this clock, not the phone's.
    reply.headers({ ...API_HEADERS, 'x-server-time': clock.now() });
  });
  api.setNotFoundHandler((request, reply) => sendProblem(notFound(), request, reply));

  let description: object | undefined;
  api.get('/openapi.json', async () => (description ??= describeApi(routes, version)));
  await mountRoutes(api, routes, gate);
}

export async function createHttpApp(options: HttpOptions): Promise<FastifyInstance> {
  const { webFolder, logger, logsRequests, trustProxy } = options;
  const app = Fastify({
    logger,
    trustProxy,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    frameworkErrors: sendProblem,
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.setErrorHandler(sendProblem);
  if (logsRequests) logEachRequest(app);
  await app.register((api) => serveApi(api, options));
  if (webFolder) await serveWebApp(app, webFolder);
  return app;
}

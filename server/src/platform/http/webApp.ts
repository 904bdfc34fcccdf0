import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The build puts a hash of the content into the name of every script, font and picture. */
const HASHED_NAME = /[.-][0-9a-f]{32}\b[^/]*$/;

function cachingOf(file: string): string {
  if (HASHED_NAME.test(file)) return 'public, max-age=31536000, immutable';
  // Browsers ask for the icon again at every change of screen.
  return file.endsWith('.ico') ? 'public, max-age=86400' : 'no-cache';
}

/** The build writes this variable into the server as it does into the app. */
function crashReportOrigins(): string[] {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  return dsn ? [new URL(dsn).origin] : [];
}

async function servePages(web: FastifyInstance, root: string): Promise<void> {
  await web.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Photos are fetched with the bearer header and shown from memory.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...crashReportOrigins()],
        // The demo is plain HTTP; in production the proxy in front decides.
        upgradeInsecureRequests: null,
      },
    },
  });
  await web.register(fastifyStatic, {
    root,
    preCompressed: true,
    setHeaders: (reply, file) => void reply.header('cache-control', cachingOf(file)),
  });
  // Any other address is a screen of the app, but a file of an earlier build is simply gone.
  web.setNotFoundHandler(({ url }, reply) =>
    HASHED_NAME.test(url) ? reply.status(404).send() : reply.sendFile('index.html'),
  );
}

/** Serves the web build of the app under /app. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  app.get('/', (_, reply) => reply.redirect('/app/'));
  await app.register((web) => servePages(web, folder), { prefix: '/app' });
}

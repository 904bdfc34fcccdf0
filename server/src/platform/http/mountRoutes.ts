import multipart from '@fastify/multipart';
import type { Call } from '@housing/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { sha256 } from '../secrets';
import { admit, contextOf, type Gate } from './admit';
import { bodyLimitOf, readInput } from './readInput';
import type { Download, Route, UploadedFile } from './route';

function idempotencyOf(
  request: FastifyRequest,
  call: Call,
  { file, ...fields }: { file?: UploadedFile },
): Context['idempotency'] {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return undefined;
  const inputHash = sha256(JSON.stringify([fields, file && sha256(file.bytes)]));
  return { route: `${call.method} ${call.path}`, key: sha256(key), inputHash };
}

function sendDownload(reply: FastifyReply, download: Download): FastifyReply {
  const { contentType, bytes, filename, immutable } = download;
  if (filename) {
    reply.header('content-disposition', `attachment; filename="${encodeURIComponent(filename)}"`);
  }
  if (immutable) {
    reply.header('cache-control', 'private, max-age=86400').header('vary', 'authorization');
  }
  return reply.type(contentType).send(bytes);
}

function mount(app: FastifyInstance, { call, handle }: Route, gate: Gate): void {
  app.route({
    method: call.method,
    url: call.path,
    bodyLimit: bodyLimitOf(call),
    onRequest: (request) => admit(request, call, gate),
    async handler(request, reply) {
      const context = contextOf(request) as Context;
      const input = await readInput(request, call, context.language);
      context.idempotency = idempotencyOf(request, call, input);
      const result = await handle(context, input);
      if (call.reply === 'file') return sendDownload(reply, result as Download);
      // Parsing drops every field that the call does not declare, so none leaks by accident.
      const body = JSON.stringify(call.reply.parse(result ?? {}));
      // A polling screen asks with HEAD, and reads again only when this changes.
      if (call.method === 'GET') reply.header('etag', `W/"${sha256(body).slice(0, 16)}"`);
      return reply.type('application/json').send(body);
    },
  });
}

/** Each route takes one type of body, so that one of another type is never read as empty. */
export async function mountRoutes(
  app: FastifyInstance,
  routes: readonly Route[],
  gate: Gate,
): Promise<void> {
  app.removeAllContentTypeParsers();
  await app.register(async (uploads) => {
    await uploads.register(multipart);
    for (const route of routes) if (route.call.upload) mount(uploads, route, gate);
  });
  await app.register(async (json) => {
    const parse = json.getDefaultJsonParser('error', 'error');
    // Scripts name the type on every call, also on those that have nothing to send.
    json.addContentTypeParser<string>(
      'application/json',
      { parseAs: 'string' },
      (request, body, done) => parse(request, body || '{}', done),
    );
    for (const route of routes) if (!route.call.upload) mount(json, route, gate);
  });
}

import { languageSchema, type Call, type Language } from '@housing/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Caller, Context, PublicContext, Work } from '../context';
import { Refusal } from '../refusal';
import { sha256 } from '../secrets';
import { readInput } from './readInput';
import type { Download, Route, UploadedFile } from './route';

export interface Identity {
  caller: Caller;
  language: Language;
}

export interface Gate {
  /** Starts a request's work, once nothing timed is due. */
  begin: () => Promise<Work>;
  identify: (work: Work, tokenHash: string) => Promise<Identity | undefined>;
}

const admitted = new WeakMap<FastifyRequest, PublicContext | Context>();

function askedLanguage(request: FastifyRequest): Language | undefined {
  return languageSchema.safeParse(request.headers['accept-language']?.slice(0, 2)).data;
}

/** The language asked for, else the user's own. */
export function languageOf(request: FastifyRequest): Language {
  return admitted.get(request)?.language ?? askedLanguage(request) ?? 'en';
}

function mayCall({ roles, leadsOnly }: Call, caller: Caller): boolean {
  if (leadsOnly && caller.role === 'staff' && !caller.isLead) return false;
  return roles.includes(caller.role);
}

/** Runs before the body is read, so a stranger's upload is never buffered. */
async function admit(request: FastifyRequest, call: Call, gate: Gate): Promise<void> {
  const work = await gate.begin();
  const context = { ...work, language: languageOf(request), clientAddress: request.ip };
  admitted.set(request, context);
  if (call.roles === 'public') return;

  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const tokenHash = sha256(token ?? '');
  const identity = token && (await gate.identify(work, tokenHash));
  if (!identity) throw new Refusal(401, 'signedOut');
  const language = askedLanguage(request) ?? identity.language;
  admitted.set(request, { ...context, language, caller: identity.caller, tokenHash });
  if (!mayCall(call, identity.caller)) throw new Refusal(403, 'wrongRole');
}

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

export function mountRoutes(app: FastifyInstance, routes: readonly Route[], gate: Gate): void {
  for (const { call, handle } of routes) {
    app.route({
      method: call.method,
      url: call.path,
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        await admit(request, call, gate);
      },
      async handler(request, reply) {
        const context = admitted.get(request) as Context;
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
}

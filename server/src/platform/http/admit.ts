import type { Call, Language } from '@housing/domain';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Caller, Context, PublicContext, Work } from '../context';
import { Refusal } from '../refusal';
import { sha256 } from '../secrets';

export interface Identity {
  caller: Caller;
  language: Language;
}

export interface Gate {
  /** Starts a request's work, once nothing timed is due. */
  begin: () => Promise<Work>;
  identify: (work: Work, tokenHash: string) => Promise<Identity | undefined>;
}

const admitted = new WeakMap<FastifyRequest, PublicContext & Partial<Context>>();

/** As much as is known of a request so far: nothing, if it matched no route. */
export function contextOf(request: FastifyRequest): Partial<Context> {
  return admitted.get(request) ?? {};
}

function askedLanguage({ headers }: FastifyRequest): Language | undefined {
  const asked = /(?:^|,) *(ar|en)\b/.exec(headers['accept-language']?.toLowerCase() ?? '');
  return asked?.[1] as Language | undefined;
}

/** The language asked for, else the user's own. */
export function languageOf(request: FastifyRequest): Language {
  return contextOf(request).language ?? askedLanguage(request) ?? 'en';
}

/** An IPv6 subscriber holds a whole /64, so all of it counts as one client. */
function clientOf({ ip }: FastifyRequest): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : 'unknown';
}

function mayCall({ roles, leadsOnly }: Call, caller: Caller): boolean {
  if (leadsOnly && caller.role === 'staff' && !caller.isLead) return false;
  return roles.includes(caller.role);
}

/** Runs before the body is read, so a stranger's upload is never buffered. */
export async function admit(request: FastifyRequest, call: Call, gate: Gate): Promise<void> {
  const work = await gate.begin();
  const context = { ...work, language: languageOf(request), clientAddress: clientOf(request) };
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

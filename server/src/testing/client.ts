import {
  addressCall,
  hasBody,
  type Call,
  type CallInput,
  type CallReply,
  type Language,
  type Problem,
} from '@housing/domain';

export interface CallOptions {
  idempotencyKey?: string;
  language?: Language;
  file?: { name: string; bytes: Uint8Array | string };
}

type Arguments<C extends Call> =
  object extends CallInput<C>
    ? [call: C, input?: CallInput<C>, options?: CallOptions]
    : [call: C, input: CallInput<C>, options?: CallOptions];

type Reply<C extends Call> = C['reply'] extends 'file' ? Buffer : CallReply<C>;

function encode(
  call: Call,
  fields: Record<string, unknown>,
  file: CallOptions['file'],
): { query?: string; body?: string | FormData } {
  if (hasBody(call) && !call.upload) return { body: JSON.stringify(fields) };
  const pairs = Object.entries(fields).flatMap(([name, value]): [string, string][] =>
    value === undefined ? [] : [[name, String(value)]],
  );
  if (!call.upload) return { query: `?${new URLSearchParams(pairs)}` };
  const body = new FormData();
  for (const [name, value] of pairs) body.append(name, value);
  if (file) body.append('file', new Blob([Buffer.from(file.bytes)]), file.name);
  return { body };
}

/** Calls a running server over HTTP, for the server tests, the browser tests and the benchmark. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  send<C extends Call>(...[call, input, options = {}]: Arguments<C>): Promise<Response> {
    const { url, fields } = addressCall(call, input);
    const { query = '', body } = encode(call, fields, options.file);
    const headers = new Headers({ 'accept-language': options.language ?? 'en' });
    if (typeof body === 'string') headers.set('content-type', 'application/json');
    if (this.token) headers.set('authorization', `Bearer ${this.token}`);
    if (options.idempotencyKey) headers.set('idempotency-key', options.idempotencyKey);
    return fetch(this.url + url + query, { method: call.method, headers, body });
  }

  /** The reply of a call that must succeed. */
  async call<C extends Call>(...args: Arguments<C>): Promise<Reply<C>> {
    const [{ method, path, reply }] = args;
    const response = await this.send<C>(...args);
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    }
    const body = reply === 'file' ? Buffer.from(await response.arrayBuffer()) : response.json();
    return body as Reply<C>;
  }

  /** The status and problem of a call that must be refused. */
  async refusal<C extends Call>(...args: Arguments<C>): Promise<Problem & { status: number }> {
    const response = await this.send<C>(...args);
    if (response.ok) throw new Error(`${args[0].method} ${args[0].path} was not refused`);
    return { status: response.status, ...((await response.json()) as Problem) };
  }
}

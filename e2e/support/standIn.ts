import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import {
  accountCalls,
  addressCall,
  hasBody,
  serviceCalls,
  type Call,
  type CallInput,
  type CallReply,
  type Instant,
  type SampleAccount,
  type Session,
} from '@housing/domain';

export interface StandInSettings {
  /** Where its clock stands at first. By default, the present. */
  now?: Instant;
  /** No sample data, and one lead: staff@example.com. */
  empty?: boolean;
}

/** Makes a call as one user, and throws if it is refused. */
export type Caller = <C extends Call>(
  call: C,
  input: CallInput<C> & { file?: File },
) => Promise<CallReply<C>>;

export interface Account extends Session {
  call: Caller;
}

function toFormData(fields: Record<string, unknown>): FormData {
  const { file, ...texts } = fields;
  const form = new FormData();
  for (const [name, value] of Object.entries(texts)) form.append(name, String(value));
  form.append('file', file as File);
  return form;
}

/** The real server on an in-memory database, in a process of its own. */
export class StandIn {
  private constructor(
    readonly url: string,
    readonly stop: () => Promise<unknown>,
  ) {}

  static async start(repository: string, { now, empty }: StandInSettings = {}): Promise<StandIn> {
    const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/testing/standIn.ts'], {
      cwd: repository,
      env: { ...process.env, PORT: '0', NOW: now, EMPTY: empty ? '1' : undefined },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(server, 'exit');
    process.once('exit', () => server.kill());
    for await (const line of createInterface({ input: server.stdout })) {
      const url = /listening on (\S+)/.exec(line)?.[1];
      if (!url) continue;
      setImmediate(() => server.stdout.resume());
      return new StandIn(url, () => (server.kill(), exited));
    }
    throw new Error('The stand-in stopped before it was listening.');
  }

  private async send(path: string, init: RequestInit & { json?: object } = {}): Promise<unknown> {
    const headers = { ...init.headers, ...(init.json && { 'content-type': 'application/json' }) };
    const body = init.json ? JSON.stringify(init.json) : init.body;
    const reply = await fetch(this.url + path, { method: init.method, headers, body });
    if (!reply.ok) throw new Error(`${path} gave ${reply.status}: ${await reply.text()}`);
    return reply.headers.get('content-type')?.includes('json') ? reply.json() : reply.arrayBuffer();
  }

  caller(token?: string): Caller {
    return async (call, input) => {
      const { url, fields } = addressCall(call, input);
      const init = {
        method: call.method,
        headers: token ? { authorization: `Bearer ${token}` } : undefined,
      };
      const reply = hasBody(call)
        ? this.send(url, {
            ...init,
            ...(call.upload ? { body: toFormData(fields) } : { json: fields }),
          })
        : this.send(`${url}?${new URLSearchParams(fields as Record<string, string>)}`, init);
      return (await reply) as never;
    };
  }

  async as(account: SampleAccount): Promise<Account> {
    const session = await this.caller()(serviceCalls.signInAsSample, { account });
    return { ...session, call: this.caller(session.token) };
  }

  /** Signs in by one-time code. An unknown address gives a newcomer. */
  async signIn(email: string): Promise<Account> {
    await this.caller()(accountCalls.requestCode, { email });
    const code = await this.codeSentTo(email);
    const session = await this.caller()(accountCalls.verifyCode, { email, code });
    return { ...session, call: this.caller(session.token) };
  }

  async setClock(now: Instant): Promise<void> {
    await this.send('/stand-in/clock', { method: 'PUT', json: { now } });
  }

  async now(): Promise<Instant> {
    return (await this.caller()(serviceCalls.health, {})).now;
  }

  async outbox(): Promise<{ to: string; text: string }[]> {
    return ((await this.send('/stand-in/outbox')) as { items: { to: string; text: string }[] })
      .items;
  }

  async codeSentTo(address: string): Promise<string> {
    const message = (await this.outbox()).findLast(({ to }) => to === address);
    const code = /\d{6}/.exec(message?.text ?? '')?.[0];
    if (!code) throw new Error(`No code was sent to ${address}.`);
    return code;
  }
}

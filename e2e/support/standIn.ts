import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import {
  accountCalls,
  serviceCalls,
  type Instant,
  type SampleAccount,
  type Session,
} from '@housing/domain';
import { Client } from '../../server/src/testing/client';

export interface StandInSettings {
  /** Where its clock stands at first. By default, the present. */
  now?: Instant;
  /** No sample data, and one lead: staff@example.com. */
  empty?: boolean;
}

export interface Account extends Session {
  call: Client['call'];
}

interface SentMessage {
  to: string;
  text: string;
}

/** The real server on an in-memory database, in a process of its own. */
export class StandIn {
  constructor(
    readonly url: string,
    readonly stop: () => Promise<unknown>,
  ) {}

  static async start(repository: string, { now, empty }: StandInSettings = {}): Promise<StandIn> {
    const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/testing/standIn.ts'], {
      cwd: repository,
      env: { ...process.env, PORT: '0', NOW: now, EMPTY: empty ? '1' : undefined },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const kill = (): boolean => server.kill();
    process.once('exit', kill);
    const exited = once(server, 'exit').finally(() => process.off('exit', kill));
    for await (const line of createInterface({ input: server.stdout })) {
      const url = /listening on (\S+)/.exec(line)?.[1];
      if (!url) continue;
      setImmediate(() => server.stdout.resume());
      return new StandIn(url, () => (kill(), exited));
    }
    throw new Error('The stand-in stopped before it was listening.');
  }

  /** Makes calls as one user, and throws if one is refused. */
  caller(token?: string): Client['call'] {
    const client = new Client(this.url, token);
    return client.call.bind(client);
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
    const reply = await fetch(`${this.url}/stand-in/clock`, {
      method: 'PUT',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ now }),
    });
    if (!reply.ok) throw new Error(`The clock was not moved: ${await reply.text()}`);
  }

  async now(): Promise<Instant> {
    return (await this.caller()(serviceCalls.health)).now;
  }

  async outbox(): Promise<SentMessage[]> {
    const reply = await fetch(`${this.url}/stand-in/outbox`);
    return ((await reply.json()) as { items: SentMessage[] }).items;
  }

  async codeSentTo(address: string): Promise<string> {
    const message = (await this.outbox()).findLast(({ to }) => to === address);
    const code = /\d{6}/.exec(message?.text ?? '')?.[0];
    if (!code) throw new Error(`No code was sent to ${address}.`);
    return code;
  }
}

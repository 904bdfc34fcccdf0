import { execFileSync, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { json, text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { Client } from './client';

/** The command's environment, such as DATA_DIR and DATABASE_URL. Nothing else is inherited. */
export type Environment = Record<string, string | undefined>;

export interface ServerProcess {
  visitor: Client;
  /** What it has posted to its SMS webhook. */
  messages: { to: string; text: string }[];
  residentMegabytes: () => number;
  /** Gives the exit code, which is null if the signal killed it. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** What `npm run build` makes. */
const BUILT = fileURLToPath(new URL('../../../dist/worker-housing.js', import.meta.url));

function launch(
  args: string[],
  environment: Environment,
  command: string,
): { child: ChildProcessWithoutNullStreams; exited: Promise<number | null> } {
  const child = spawn(process.execPath, [command, ...args], {
    cwd: environment.DATA_DIR,
    env: { PORT: '0', ...environment },
  });
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'exit').then(() => (process.off('exit', kill), child.exitCode));
  return { child, exited };
}

/** Runs `worker-housing` with these arguments to its end. */
export async function runCommand(
  args: string[],
  environment: Environment,
  command = BUILT,
): Promise<{ code: number | null; output: string }> {
  const { child, exited } = launch(args, environment, command);
  const [code, ...texts] = await Promise.all([exited, text(child.stdout), text(child.stderr)]);
  return { code, output: texts.join('') };
}

async function openWebhook(messages: unknown[]): Promise<http.Server> {
  const webhook = http.createServer((request, response) => {
    json(request).then(
      (message) => (messages.push(message), response.end()),
      () => response.destroy(),
    );
  });
  await once(webhook.listen(0, '127.0.0.1').unref(), 'listening');
  return webhook;
}

/** Starts `worker-housing serve` or `demo` on a free port, and waits until it listens. */
export async function startServer(
  mode: 'serve' | 'demo',
  environment: Environment,
  command = BUILT,
): Promise<ServerProcess> {
  const messages: ServerProcess['messages'] = [];
  const webhook = await openWebhook(messages);
  const SMS_WEBHOOK_URL = `http://127.0.0.1:${(webhook.address() as AddressInfo).port}`;
  const { child, exited } = launch([mode], { SMS_WEBHOOK_URL, ...environment }, command);
  void exited.then(() => webhook.close());
  const complaint = text(child.stderr);

  for await (const line of createInterface({ input: child.stdout })) {
    const url = /listening on (http[^\s"]+)/.exec(line)?.[1];
    if (!url) continue;
    setImmediate(() => child.stdout.resume());
    return {
      visitor: new Client(url),
      messages,
      residentMegabytes: () =>
        Number(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)])) / 1024,
      stop: (signal = 'SIGTERM') => (child.kill(signal), exited),
    };
  }
  throw new Error(`The server stopped before it listened: ${await complaint}`);
}

import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

interface PostgresServer {
  url: string;
  start: () => Promise<unknown>;
  /** `fast` tells each client that it is shutting down; `immediate` is a crash. */
  stop: (mode: 'fast' | 'immediate') => Promise<unknown>;
  remove: () => Promise<void>;
}

const run = promisify(execFile);
const isRoot = process.getuid?.() === 0;
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off PATH, in a folder per version. */
function programsFolder(): string {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS) : [];
  const folder = versions
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'))
    .concat(process.env.PATH?.split(path.delimiter) ?? [])
    .find((candidate) => fs.existsSync(path.join(candidate, 'initdb')));
  if (!folder)
    throw new Error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  return folder;
}

async function freePort(): Promise<number> {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as net.AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL server of our own, on a throwaway folder and a free port. */
export async function startPostgres(): Promise<PostgresServer> {
  const programs = programsFolder();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'worker-housing-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  if (isRoot) await run('chown', ['postgres', folder]);
  const call = (program: string, ...args: string[]): Promise<unknown> => {
    const [file, all] = [path.join(programs, program), ['-D', 'data', ...args]];
    return isRoot
      ? run('runuser', ['-u', 'postgres', '--', file, ...all], { cwd: folder })
      : run(file, all, { cwd: folder });
  };
  const server: PostgresServer = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => call('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`),
    stop: (mode) => call('pg_ctl', 'stop', '-m', mode),
    async remove() {
      if (fs.existsSync(path.join(folder, 'data/postmaster.pid'))) await server.stop('immediate');
      fs.rmSync(folder, { recursive: true });
    },
  };
  await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await server.start();
  return server;
}

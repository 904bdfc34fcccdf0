import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { addDays, dayOf, type CallInput, type contractCalls, type Id } from '@housing/domain';
import { expect, onTestFinished } from 'vitest';
import { systemClock } from '../platform/clock';
import type { Database } from '../platform/database/connect';
import { connectStore, openStore, workIn } from '../runtime/openStore';
import { readSettings } from '../runtime/settings';
import type { Reachable } from './accounts';
import { Client } from './client';
import { runCommand, startServer, type Environment, type ServerProcess } from './serverProcess';
import { createServerDatabase, postgresUrl } from './throwawayDatabase';

/** One installation's database and files, on which a test runs the built command. */
export interface Site {
  environment: { DATA_DIR: string; DATABASE_URL?: string };
  run: (...args: string[]) => ReturnType<typeof runCommand>;
  start: (mode?: 'serve' | 'demo', more?: Environment) => Promise<ServerProcess>;
  /** Adds real data with the tests' builders. An embedded site's server must be stopped. */
  seed: <Result>(build: (place: Reachable) => Promise<Result>) => Promise<Result>;
  inspect: <Result>(read: (database: Database) => Promise<Result>) => Promise<Result>;
}

export function temporaryFolder(): string {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'worker-housing-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true, maxRetries: 5 }));
  return folder;
}

export function embeddedSite(): Site {
  return siteOn(undefined);
}

export async function postgresSite(): Promise<Site> {
  if (!postgresUrl) throw new Error('This test needs PostgreSQL: run `npm run test:postgres`.');
  const { url, drop } = await createServerDatabase(postgresUrl);
  onTestFinished(drop);
  return siteOn(url);
}

export function siteOn(DATABASE_URL: string | undefined): Site {
  const environment = { DATA_DIR: temporaryFolder(), DATABASE_URL };
  const settings = readSettings(environment);
  return {
    environment,
    run: (...args) => runCommand(args, environment),
    async start(mode = 'serve', more = {}) {
      const server = await startServer(mode, { ...environment, ...more });
      onTestFinished(async () => void (await server.stop('SIGKILL')));
      return server;
    },
    async seed(build) {
      const store = await openStore(settings, false);
      const place = { visitor: new Client(''), work: () => workIn(store, systemClock.now()) };
      return build(place).finally(store.database.close);
    },
    async inspect(read) {
      const { database } = await connectStore(settings);
      return read(database).finally(database.close);
    },
  };
}

/** These servers run on the real clock, and a start tomorrow is still valid if midnight passes. */
export function bookingOf(propertyId: Id, bedCount: number): CallInput<typeof contractCalls.book> {
  return { propertyId, bedCount, startDate: addDays(dayOf(systemClock.now()), 1), terms: 1 };
}

/** What `run` gives for a command that fails with these words. */
export function refusal(words: string): object {
  return { code: 1, output: expect.stringContaining(words) };
}

/** The same signed-in person, calling this process. */
export function via({ visitor }: ServerProcess, { token }: Client): Client {
  return new Client(visitor.url, token);
}

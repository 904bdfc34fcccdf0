import fs from 'node:fs/promises';
import { instantField, type Instant } from '@housing/domain';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { Client } from './client';
import { createStandIn, type StandIn } from './createStandIn';
import { emptyDatabase } from './throwawayDatabase';

/** A Riyadh wall-clock time in 2027, as in `at('07-01 16:00')` or `at('04-30 23:59:59')`. */
export function at(time: string): Instant {
  const [day, clock = '09:00'] = time.split(' ');
  return instantField.parse(`2027-${day}T${clock.padEnd(8, ':00')}+03:00`);
}

export interface TestServer extends StandIn {
  /** Calls without signing in. */
  visitor: Client;
  /** Empties the database and the outbox, and puts the clock back to 1 July, 09:00. */
  reset: () => Promise<void>;
  /** Moves the clock and keeps everyone signed in, as people who use the app daily would be. */
  travelTo: (now: Instant) => Promise<void>;
}

const START = at('07-01');

/** One real server for the file's tests, reset before each. */
export function useTestServer(): TestServer {
  const server = {
    async reset() {
      (await server.outbox()).length = 0;
      await emptyDatabase(server.database);
      await fs.rm(server.filesFolder, { recursive: true });
      await fs.mkdir(server.filesFolder);
      server.setClock(START);
    },
    async travelTo(now) {
      await server.database.db.updateTable('sessions').set({ lastUsedAt: now }).execute();
      // Going forward leaves the sweep to notice by itself, as it must in production.
      server.setClock(now, { resweep: now <= server.work().now });
    },
  } as TestServer;

  beforeAll(async () => {
    const standIn = await createStandIn(START);
    const url = await standIn.http.listen({ host: '127.0.0.1', port: 0 });
    Object.assign(server, standIn, { visitor: new Client(url) });
  });
  beforeEach(server.reset);
  afterAll(() => server.close());
  return server;
}

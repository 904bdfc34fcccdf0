import { once } from 'node:events';
import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { stopBackgroundTasks } from '../platform/background/backgroundTasks';
import { systemClock } from '../platform/clock';
import { privateLogger } from '../platform/logging';
import type { Sender } from '../platform/senders/sender';
import { rosterTasks } from '../workers/roster/readInBackground';
import { createService } from './createService';
import { describeStore, openStore } from './openStore';
import type { Settings } from './settings';

const SWEEP_MS = 15_000;
const UPKEEP_MS = 10 * 60_000;
const FINISH_MS = 25_000;

/** The build puts the web app beside the command; run from source, there is only the API. */
const webFolder = fileURLToPath(new URL('web', import.meta.url));

/** Takes no new requests and answers those in flight. A client that stalls is cut off in the end. */
async function finishRequests(http: FastifyInstance): Promise<void> {
  // A kept-alive connection stays open after its last reply, and would hold the close up.
  const reaper = setInterval(() => http.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.server.closeAllConnections(), FINISH_MS);
  await http.close();
  clearInterval(reaper);
  clearTimeout(deadline);
}

/** Serves until the process is told to stop, then finishes what it has begun. */
export async function runServer(
  settings: Settings,
  mode: { sampleData: boolean; sender: Sender },
): Promise<void> {
  const store = await openStore(settings, mode.sampleData);
  const { upkeep, close } = store.database;
  const { http, sweep, courier } = await createService({
    ...store,
    ...mode,
    clock: systemClock,
    logger: privateLogger,
    messagesPerDay: settings.MESSAGES_PER_DAY,
    trustProxy: settings.TRUST_PROXY,
    webFolder: fs.existsSync(webFolder) ? webFolder : undefined,
  });
  const stopping = new AbortController();
  const every = async (ms: number, job: () => Promise<void>): Promise<void> => {
    while (await sleep(ms, true, { signal: stopping.signal }).catch(() => false)) {
      await job().catch((err: unknown) => http.log.error({ err }, 'job failed'));
    }
  };
  const jobs = [
    every(SWEEP_MS, () => sweep.catchUp(systemClock.now())),
    every(SWEEP_MS, courier.deliver),
    upkeep && every(UPKEEP_MS, upkeep),
  ];
  try {
    await Promise.all([upkeep?.(), rosterTasks.warmUp()]);
    const told = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    const address = await http.listen({ host: settings.HOST, port: settings.PORT });
    console.log(
      `Worker Housing is listening on ${address} and keeps its data in ${describeStore(settings)}`,
    );
    await told;
  } finally {
    stopping.abort();
    await Promise.all([finishRequests(http), ...jobs]);
    await stopBackgroundTasks();
    await close();
  }
}

import { once } from 'node:events';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { stopBackgroundTasks } from '../platform/background/backgroundTasks';
import { systemClock } from '../platform/clock';
import { privateLogger } from '../platform/logging';
import type { Sender } from '../platform/senders/sender';
import { rosterTasks } from '../workers/roster/readInBackground';
import { createService } from './createService';
import { openStore } from './openStore';
import type { Settings } from './settings';

const SWEEP_MS = 15_000;
const UPKEEP_MS = 10 * 60_000;

/** The build puts the web app beside the command; run from source, there is only the API. */
const webFolder = fileURLToPath(new URL('web', import.meta.url));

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
  const every = (ms: number, job: () => Promise<void> | undefined): NodeJS.Timeout =>
    setInterval(() => job()?.catch((err: unknown) => http.log.error({ err }, 'job failed')), ms);
  const timers = [
    every(SWEEP_MS, () => sweep.catchUp(systemClock.now()).then(courier.deliver)),
    every(UPKEEP_MS, () => upkeep?.()),
  ];
  try {
    await Promise.all([upkeep?.(), rosterTasks.warmUp()]);
    const address = await http.listen({ host: settings.HOST, port: settings.PORT });
    console.log(`Worker Housing is listening on ${address}`);
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  } finally {
    timers.forEach(clearInterval);
    await http.close();
    await stopBackgroundTasks();
    await close();
  }
}

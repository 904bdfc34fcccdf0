import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { instantField, type Instant } from '@housing/domain';
import { z } from 'zod';
import { stopBackgroundTasks } from '../platform/background/backgroundTasks';
import type { Database } from '../platform/database/connect';
import type { Message } from '../platform/senders/sender';
import { createService, type Service } from '../runtime/createService';
import { openThrowawayDatabase } from './throwawayDatabase';

export interface StandIn extends Service {
  database: Database;
  filesFolder: string;
  setClock: (now: Instant, options?: { resweep: boolean }) => void;
  /** Every message sent so far, oldest first. */
  outbox: () => Promise<Message[]>;
  close: () => Promise<void>;
}

interface StandInOptions {
  webFolder?: string;
  openDatabase?: () => Promise<Database>;
}

/** The real server on a throwaway database, with a standing clock and a sender that only keeps. */
export async function createStandIn(
  start: Instant,
  { webFolder, openDatabase = openThrowawayDatabase }: StandInOptions = {},
): Promise<StandIn> {
  let now = start;
  const sent: Message[] = [];
  const database = await openDatabase();
  const filesFolder = await fs.mkdtemp(path.join(os.tmpdir(), 'worker-housing-'));
  const service = await createService({
    database,
    filesFolder,
    webFolder,
    clock: { now: () => now },
    sender: { send: async (message) => void sent.push(message) },
    sampleData: true,
    logger: { level: 'error' },
  });
  const standIn: StandIn = {
    ...service,
    database,
    filesFolder,
    setClock(instant, { resweep } = { resweep: true }) {
      now = instantField.parse(instant);
      if (resweep) service.sweep.invalidate();
    },
    async outbox() {
      await service.sweep.catchUp(now);
      await service.courier.deliver();
      return sent;
    },
    async close() {
      await service.http.close();
      await stopBackgroundTasks();
      await database.close();
      await fs.rm(filesFolder, { recursive: true, force: true });
    },
  };

  service.http.get('/stand-in/outbox', async () => ({ items: await standIn.outbox(), next: null }));
  service.http.put('/stand-in/clock', async (request) => {
    standIn.setClock(z.object({ now: z.string() }).parse(request.body).now);
    return { now };
  });
  return standIn;
}

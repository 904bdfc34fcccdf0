import { serviceCalls } from '@housing/domain';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { isVetted } from '../accounts/isVetted';
import { identify } from '../accounts/sessions';
import { allRoutes } from '../operations/allRoutes';
import { timedRules } from '../operations/timedRules';
import type { Clock } from '../platform/clock';
import { workAt, type Resources, type Work } from '../platform/context';
import type { Database } from '../platform/database/connect';
import { route, type Route } from '../platform/http/route';
import { createCourier, type Courier } from '../platform/senders/courier';
import { DEFAULT_MESSAGES_PER_DAY } from '../platform/senders/dailyCap';
import type { Sender } from '../platform/senders/sender';
import { createSweep, type Sweep } from '../platform/sweep';
import { signInAsSample } from '../sample/accounts';
import { createHttpApp, type HttpOptions } from './createHttpApp';

export interface ServiceOptions extends Pick<HttpOptions, 'webFolder' | 'logger' | 'trustProxy'> {
  /** Already migrated. The caller closes it, after the service. */
  database: Database;
  filesFolder: string;
  clock: Clock;
  sender: Sender;
  messagesPerDay?: number;
  sampleData: boolean;
}

export interface Service {
  http: FastifyInstance;
  routes: Route[];
  courier: Courier;
  sweep: Sweep;
  /** Work at the present time, for what does not come through HTTP. */
  work: () => Work;
}

function serviceRoutes(sampleData: boolean): Route[] {
  const health = route(serviceCalls.health, async ({ db, now }) => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const, sampleData, now };
  });
  return sampleData ? [health, route(serviceCalls.signInAsSample, signInAsSample)] : [health];
}

function sweepingAfter(served: Route, sweep: Sweep, clock: Clock): Route {
  if (served.call.method === 'GET') return served;
  return {
    ...served,
    async handle(context, input) {
      const result = await served.handle(context, input);
      await sweep.afterWrite(context.now, clock.now());
      return result;
    },
  };
}

/** Puts the whole server together, ready to listen. */
export async function createService(options: ServiceOptions): Promise<Service> {
  const { database, filesFolder, clock, sender, sampleData } = options;
  const { db } = database;
  const onError = (error: unknown): void => http.log.error({ err: error }, 'message not sent');
  const dailyCap = { messagesPerDay: options.messagesPerDay ?? DEFAULT_MESSAGES_PER_DAY, isVetted };
  const courier = createCourier({ db, clock, sender, dailyCap, onError });
  const resources: Resources = {
    db,
    filesFolder,
    wakeCourier: () => void courier.deliver(),
    missingChannel: sender.missingChannel,
  };
  const sweep = createSweep(resources, timedRules);
  const work = (): Work => workAt(resources, clock.now());
  const begin = async (): Promise<Work> => {
    const begun = work();
    await sweep.catchUp(begun.now);
    return begun;
  };

  const routes = [...serviceRoutes(sampleData), ...allRoutes].map((each) =>
    sweepingAfter(each, sweep, clock),
  );
  // With sample data the terminal is where codes are read, so nothing else fills it.
  const logsRequests = !sampleData;
  const http = await createHttpApp({ ...options, routes, gate: { begin, identify }, logsRequests });
  http.addHook('onClose', courier.deliver);
  return { http, routes, courier, sweep, work };
}

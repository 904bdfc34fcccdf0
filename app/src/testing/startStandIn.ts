import path from 'node:path';
import { StandIn } from '../../../e2e/support/standIn';

declare global {
  var runningStandIn: StandIn | undefined;
}

/** One server for the whole run, since starting it takes longer than most test files. */
export default async function startStandIn(): Promise<void> {
  const now = '2031-04-30T21:30:00Z';
  globalThis.runningStandIn = await StandIn.start(path.join(__dirname, '../../..'), { now });
  process.env.EXPO_PUBLIC_API_URL = globalThis.runningStandIn.url;
}

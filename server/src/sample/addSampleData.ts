import { inTransaction, type Work } from '../platform/context';
import { addCast } from './accounts';
import { addSampleCertificates } from './certificates';
import { addSampleContracts } from './contracts';
import { houseSampleWorkers } from './housing';
import { addSampleWorkerAccount } from './invites';
import { addSampleCheckIns } from './occupancy';
import { addSampleRequests } from './maintenance';
import { addSampleProperties } from './properties';
import { addSampleRatings } from './ratings';
import { timeTravel, type Scene } from './scene';
import { addSampleWorkers } from './workers';

/** Builds the sample data through the real rules, relative to now, whole or not at all. */
export function addSampleData(outer: Work): Promise<void> {
  return inTransaction(outer, async (work) => {
    const daysAgo = timeTravel(work);
    const scene: Scene = { ...(await addCast(daysAgo(80))), daysAgo };
    await addSampleContracts(scene, await addSampleProperties(scene));
    const workers = await addSampleWorkers(scene);
    await houseSampleWorkers(scene, workers);
    await addSampleCheckIns(scene, workers);
    await addSampleCertificates(scene, workers);
    await addSampleRequests(scene, await addSampleWorkerAccount(scene));
    await addSampleRatings(scene);
    await work.db.deleteFrom('outbox').execute();
  });
}

import { issueCertificates } from '../documents/issueCertificates';
import { actingAs } from './accounts';
import type { Scene } from './scene';
import type { SampleWorkers } from './workers';

/** The large company's last crews, and its neighbour, still need theirs. */
const CERTIFIED = 600;

export async function addSampleCertificates(scene: Scene, workers: SampleWorkers): Promise<void> {
  const workerIds = [...workers.small, ...workers.large.slice(0, CERTIFIED)];
  await issueCertificates(actingAs(scene.daysAgo(30), scene.staff), { workerIds });
}

import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { instantField } from '@housing/domain';
import { systemClock } from '../platform/clock';
import { addFirstLead } from '../sample/accounts';
import { addSampleData } from '../sample/addSampleData';
import { createStandIn } from './createStandIn';

const { PORT = '4000', NOW = systemClock.now(), EMPTY } = process.env;
const webFolder = fileURLToPath(new URL('../../../app/dist/web', import.meta.url));

const standIn = await createStandIn(instantField.parse(NOW), {
  webFolder: fs.existsSync(webFolder) ? webFolder : undefined,
});
await (EMPTY ? addFirstLead(standIn.work()) : addSampleData(standIn.work()));
await standIn.database.pool.query('analyze');
const address = await standIn.http.listen({ host: '127.0.0.1', port: Number(PORT) });
console.log(`Stand-in listening on ${address}`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void standIn.close().finally(() => process.exit()));
}

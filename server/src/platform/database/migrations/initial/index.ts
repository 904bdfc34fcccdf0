import { accounts } from './accounts';
import { contracts } from './contracts';
import { documents } from './documents';
import { housing } from './housing';
import { maintenance } from './maintenance';
import { occupancy } from './occupancy';
import { platform } from './platform';
import { properties } from './properties';
import { workers } from './workers';

export const initialSchema = [
  platform,
  accounts,
  workers,
  properties,
  contracts,
  housing,
  occupancy,
  maintenance,
  documents,
].join('');

import { accounts } from './accounts';
import { bedMap } from './bedMap';
import { common } from './common';
import { contracts } from './contracts';
import { dashboard } from './dashboard';
import { deletion } from './deletion';
import { documents } from './documents';
import { housing } from './housing';
import { invites } from './invites';
import { jobs, maintenance, newRequest } from './maintenance';
import { menu } from './menu';
import { notices } from './notices';
import { occupancy } from './occupancy';
import { properties } from './properties';
import { roster } from './roster';
import { workers } from './workers';

export const catalogues = {
  accounts,
  bedMap,
  common,
  contracts,
  dashboard,
  deletion,
  documents,
  housing,
  invites,
  jobs,
  maintenance,
  menu,
  newRequest,
  notices,
  occupancy,
  properties,
  roster,
  workers,
};

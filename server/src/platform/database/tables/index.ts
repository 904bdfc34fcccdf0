import type { Kysely } from 'kysely';
import type { AccountTables } from './accounts';
import type { ContractTables } from './contracts';
import type { DocumentTables } from './documents';
import type { HousingTables } from './housing';
import type { MaintenanceTables } from './maintenance';
import type { OccupancyTables } from './occupancy';
import type { PlatformTables } from './platform';
import type { PropertyTables } from './properties';
import type { WorkerTables } from './workers';

/** Names are camelCase here and snake_case in SQL; raw SQL's result columns are converted too. */
export interface Tables
  extends
    PlatformTables,
    AccountTables,
    PropertyTables,
    ContractTables,
    WorkerTables,
    HousingTables,
    OccupancyTables,
    MaintenanceTables,
    DocumentTables {}

export type Db = Kysely<Tables>;

import { catalogue } from '@housing/domain';

export const occupancy = catalogue({}, {});

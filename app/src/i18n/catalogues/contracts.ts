import { catalogue } from '@housing/domain';

export const contracts = catalogue({}, {});

import { catalogue } from '@housing/domain';

export const roster = catalogue({}, {});

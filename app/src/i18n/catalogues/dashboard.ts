import { catalogue } from '@housing/domain';

export const dashboard = catalogue({}, {});

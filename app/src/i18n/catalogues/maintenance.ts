import { catalogue } from '@housing/domain';

export const maintenance = catalogue({}, {});

import { catalogue } from '@housing/domain';

export const workers = catalogue({}, {});

import { catalogue } from '@housing/domain';

export const accounts = catalogue({}, {});

import { catalogue } from '@housing/domain';

export const deletion = catalogue({}, {});

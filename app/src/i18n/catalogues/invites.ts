import { catalogue } from '@housing/domain';

export const invites = catalogue({}, {});

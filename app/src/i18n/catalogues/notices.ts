import { catalogue } from '@housing/domain';

export const notices = catalogue({}, {});

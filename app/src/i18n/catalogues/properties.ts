import { catalogue } from '@housing/domain';

export const properties = catalogue({}, {});

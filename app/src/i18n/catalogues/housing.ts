import { catalogue } from '@housing/domain';

export const housing = catalogue({}, {});

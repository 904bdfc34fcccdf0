import { catalogue } from '@housing/domain';

export const documents = catalogue({}, {});

import { catalogue } from '../common/language';

export const workerMessages = catalogue({}, {});

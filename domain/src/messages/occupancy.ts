import { catalogue } from '../common/language';

export const occupancyMessages = catalogue({}, {});

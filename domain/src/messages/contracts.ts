import { catalogue } from '../common/language';

export const contractMessages = catalogue({}, {});

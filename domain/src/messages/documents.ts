import { catalogue } from '../common/language';

export const documentMessages = catalogue({}, {});

import { catalogue } from '../common/language';

export const rosterMessages = catalogue({}, {});

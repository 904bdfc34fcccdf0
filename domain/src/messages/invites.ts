import { catalogue } from '../common/language';

export const inviteMessages = catalogue({}, {});

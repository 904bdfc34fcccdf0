import { catalogue } from '../common/language';

export const housingMessages = catalogue({}, {});

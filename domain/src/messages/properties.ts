import { catalogue } from '../common/language';

export const propertyMessages = catalogue({}, {});

import { catalogue } from '../common/language';

export const maintenanceMessages = catalogue({}, {});

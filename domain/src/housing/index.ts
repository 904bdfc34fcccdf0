export * from './calls';
export * from './planBeds';
export * from './schemas';

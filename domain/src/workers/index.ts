export * from './calls';
export * from './fields';
export * from './nationalities';
export * from './schemas';

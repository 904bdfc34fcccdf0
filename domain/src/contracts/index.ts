export * from './bedChoice';
export * from './calls';
export * from './schemas';
export * from './terms';

export * from './calls';
export * from './fields';
export * from './rules';
export * from './schemas';

export * from './calendar';
export * from './call';
export * from './fields';
export * from './language';
export * from './lists';
export * from './money';
export * from './problems';
export * from './typedInput';

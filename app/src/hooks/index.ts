export * from './useCallForm';
export * from './useConnection';
export * from './useNow';
export * from './useSelection';
export * from './useUser';

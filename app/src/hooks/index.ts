export * from './useCallForm';
export * from './useConnection';
export * from './useIsCramped';
export * from './useNow';
export * from './useSelection';
export * from './useUser';

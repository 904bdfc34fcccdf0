export * from './colors';
export * from './libraries';
export * from './metrics';
export * from './styles';
export * from './typography';

export * from './mutations';
export * from './queries';
export * from './sendCall';
export { userKnown } from './session';
export * from './signIn';
export * from './state';

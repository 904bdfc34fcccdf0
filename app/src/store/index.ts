export * from './mutations';
export { COPIES_PER_CALL } from './offlineCopies';
export * from './queries';
export * from './readAhead';
export * from './sendCall';
export { userKnown } from './session';
export * from './signIn';
export * from './state';

export * from './certificates';
export * from './papers';

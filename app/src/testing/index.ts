export { device, setConnected } from './device';
export * from './openApp';
export * from './standIn';

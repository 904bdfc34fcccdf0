import { device } from '@/testing/device';
import { isReachable, request } from './http';

test('a silent server is told from a lost connection, without help from the system', async () => {
  device.isSilent = true;
  expect((await request({ url: '/health', timeout: 1 })).failure?.kind).toBe('timedOut');
  expect(isReachable.get()).toBe(true);

  Object.assign(device, { isSilent: false, isConnected: false });
  expect((await request({ url: '/health' })).failure?.kind).toBe('unreachable');
  expect(isReachable.get()).toBe(false);
});

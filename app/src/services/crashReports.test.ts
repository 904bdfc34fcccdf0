import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { reportCrash, startCrashReports, tagReportsWith } from './crashReports';

// The real library. Without its native half, it sends reports from JavaScript.
jest.unmock('@sentry/react-native');
Object.assign(globalThis, { __DEV__: false });

const server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close().closeAllConnections());

async function startReportingTo(listener: RequestListener) {
  server.removeAllListeners('request').on('request', listener);
  const before = Sentry.getClient();
  startCrashReports(`http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1`);
  await waitFor(() => expect(Sentry.getClient()).not.toBe(before));
}

test('without a DSN nothing is started', async () => {
  startCrashReports(undefined);
  reportCrash(new Error('boom'));
  await new Promise(setImmediate);
  expect(Sentry.getClient()).toBeUndefined();
});

test('a report carries the error, its stack and the role, and nothing personal', async () => {
  const envelopes: string[] = [];
  await startReportingTo(async (request, reply) =>
    reply.end(envelopes.push(await text(request)) && ''),
  );
  tagReportsWith('worker');
  Sentry.setUser({ email: 'huda@example.com' });
  Sentry.setExtra('name', 'Imran');
  Sentry.setContext('device', { name: 'Imran’s phone', model: 'Pixel' });
  Sentry.addBreadcrumb({ data: { url: '/workers?search=Imran' } });
  const personal = '2123456789 +966501234567 huda@example.com محمد ABCDEFGH /workers?search=Imran';
  reportCrash(new TypeError(`Cannot show ${personal}`));

  await waitFor(() => expect(envelopes).toHaveLength(1));
  expect(envelopes[0]).not.toMatch(/Imran|huda|2123456789/);
  expect(JSON.parse(envelopes[0]!.split('\n')[2]!)).toMatchObject({
    tags: { role: 'worker' },
    contexts: { device: { model: 'Pixel' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'Cannot show … … … … … /workers…',
          stacktrace: { frames: expect.any(Array) },
        },
      ],
    },
  });
});

test('a report that cannot be delivered is dropped without a word', async () => {
  const hangUp = jest.fn((request) => request.socket.destroy());
  await startReportingTo(hangUp);
  reportCrash(new Error('boom'));
  await waitFor(() => expect(hangUp).toHaveBeenCalled());
  expect(await Sentry.flush()).toBe(true);
  expect(hangUp).toHaveBeenCalledTimes(1);
});

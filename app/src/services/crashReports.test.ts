import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { reportCrash, startCrashReports, tagReportsWith } from './crashReports';

const settle = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => jest.clearAllMocks());

test('without a DSN nothing is started or sent', async () => {
  startCrashReports(undefined);
  reportCrash(new Error('boom'));
  await settle();
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('a report keeps the error and the role, and loses everything personal', async () => {
  startCrashReports('http://key@127.0.0.1/1');
  tagReportsWith('worker');
  await waitFor(() => expect(Sentry.setTag).toHaveBeenCalledWith('role', 'worker'));
  const options = jest.mocked(Sentry.init).mock.calls[0]![0] as any;
  expect(options).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });

  const stacktrace = { frames: [{ filename: 'index.bundle', lineno: 12 }] };
  const value =
    'Cannot show 2123456789 +966501234567 huda@example.com محمد ABCDEFGH /workers?search=Imran';
  const report = options.beforeSend({
    tags: { role: 'worker' },
    user: { email: 'huda@example.com' },
    request: { url: '/workers?search=Imran' },
    extra: { name: 'Imran' },
    breadcrumbs: [{ data: { url: '/workers?search=Imran' } }],
    contexts: { device: { name: 'Imran’s phone', model: 'Pixel' } },
    exception: { values: [{ type: 'TypeError', value, stacktrace }] },
  });

  expect(report).toEqual({
    tags: { role: 'worker' },
    contexts: { device: { model: 'Pixel' } },
    exception: {
      values: [{ type: 'TypeError', value: 'Cannot show … … … … … /workers…', stacktrace }],
    },
  });
});

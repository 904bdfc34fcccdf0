import * as Sentry from '@sentry/react-native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from '@/components';
import { t } from '@/i18n';
import { startCrashReports } from '@/services/crashReports';
import { CrashBoundary } from './CrashBoundary';

test('a screen that throws is reported, and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  startCrashReports('http://key@127.0.0.1/1');
  let fault: Error | null = new Error('boom');
  function Fragile() {
    if (fault) throw fault;
    return <Text>drawn</Text>;
  }
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  await waitFor(() => expect(Sentry.captureException).toHaveBeenCalledWith(fault));

  fault = null;
  fireEvent.press(screen.getByRole('button', { name: t('common.retry') }));
  expect(screen.getByText('drawn')).toBeOnTheScreen();
});

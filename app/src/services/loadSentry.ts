import * as Sentry from '@sentry/react-native';

export async function loadSentry(): Promise<typeof Sentry> {
  return Sentry;
}

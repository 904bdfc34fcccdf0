import type * as Sentry from '@sentry/react-native';

/** A bundle of its own, fetched only where reports are turned on. */
export function loadSentry(): Promise<typeof Sentry> {
  return import('@sentry/react-native');
}

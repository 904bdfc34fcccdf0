import type { Role } from '@housing/domain';
import type { ErrorEvent } from '@sentry/react-native';
import { loadSentry } from './loadSentry';

/** Anything with an @, a digit or an Arabic letter, a query string, and codes or tokens. */
const PERSONAL = /\?\S+|\S*[@\d\u0600-\u06ff]\S*|\b[A-Z]{8}\b|[\w-]{32,}/g;

let sentry: ReturnType<typeof loadSentry> | undefined;

/** Keeps the error, its stack and the role, and nothing that could name a person. */
function scrub(event: ErrorEvent): ErrorEvent {
  const { user, request, extra, breadcrumbs, server_name, contexts, ...kept } = event;
  const mask = (text?: string): string | undefined => text?.replace(PERSONAL, '…');
  const values = kept.exception?.values?.map((error) => ({ ...error, value: mask(error.value) }));
  return {
    ...kept,
    message: mask(kept.message),
    exception: values && { values },
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
  };
}

function withSentry(use: (loaded: Awaited<NonNullable<typeof sentry>>) => void): void {
  // Reporting is never worth a failure of its own.
  sentry?.then(use).catch(() => undefined);
}

export function startCrashReports(dsn: string | undefined): void {
  sentry = dsn ? loadSentry() : undefined;
  withSentry(({ init }) =>
    init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold URLs and labels, and a native crash would send them past `beforeSend`.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: scrub,
    }),
  );
}

export function tagReportsWith(role: Role | undefined): void {
  withSentry(({ setTag }) => setTag('role', role ?? 'signedOut'));
}

export function reportCrash(error: unknown): void {
  withSentry(({ captureException }) => captureException(error));
}

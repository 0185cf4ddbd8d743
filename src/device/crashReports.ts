import provider from '../../provider.json';
import {crashReportOptions} from './crashEvent';

let sentry: typeof import('@sentry/react-native') | undefined;

/** Does nothing, and loads nothing, until `provider.json` has a DSN. */
export function startCrashReports(): void {
  if (provider.sentryDsn) {
    sentry = require('@sentry/react-native');
    sentry?.init({...crashReportOptions(provider.sentryDsn), enableAutoSessionTracking: false});
  }
}

export function reportError(error: unknown): void {
  sentry?.captureException(error);
}

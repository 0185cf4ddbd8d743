import provider from '../../provider.json';
import {crashReportOptions} from './crashEvent';

let capturing: Promise<((error: unknown) => void) | void> | undefined;

export function startCrashReports(): void {
  if (provider.sentryDsn) {
    capturing = import('@sentry/react').then(
      ({init, captureException}) => {
        init(crashReportOptions(provider.sentryDsn));
        return captureException;
      },
      () => {},
    );
  }
}

export function reportError(error: unknown): void {
  capturing?.then(capture => capture?.(error));
}

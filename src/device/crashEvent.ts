import type {ErrorEvent} from '@sentry/react-native';
import {scrub} from '#common/scrub';

/** Rebuilds an event from what is known to be safe: no user, request, breadcrumbs or extras. */
function keepSafeParts(event: ErrorEvent): ErrorEvent {
  const {event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta} = event;
  const values = event.exception?.values?.map(({type, value, mechanism, stacktrace}) => ({
    type,
    value: value && scrub(value),
    mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
    stacktrace: {
      frames: stacktrace?.frames?.map(frame => ({
        filename: frame.filename?.replace(/\?.*/, ''),
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
    },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    message: event.message && scrub(event.message),
    exception: values && {values},
    contexts: {os: event.contexts?.os},
  };
}

export const crashReportOptions = (dsn: string) => ({
  dsn,
  sendDefaultPii: false,
  sendClientReports: false,
  // Native crashes bypass `beforeSend`, so nothing private may be collected in the first place.
  maxBreadcrumbs: 0,
  beforeSend: keepSafeParts,
});

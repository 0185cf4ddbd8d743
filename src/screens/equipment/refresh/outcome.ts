import {formatTime} from '#common/dates';
import {
  type Check,
  COUNTS_AS_TRIED_FOR,
  type Device,
  FAILURE_REASONS,
  type Refresh,
  USUAL_DOWNTIME,
} from '#common/equipment';
import type {Tone} from '../../../theme/tokens';
import {describeWait, SIGNAL_NAMES} from '../wording';

interface Outcome {
  tone: Tone;
  title: string;
  message?: string;
  /** What the card offers under it. */
  offer: 'nothing' | 'question' | 'unplugging' | 'help';
}

function whileOffline({failure, restartedAt}: Refresh, now: number): Outcome {
  if (!failure) {
    return {
      tone: 'bad',
      title: 'It has gone offline again',
      message: 'It came back after the refresh, but we cannot reach it now.',
      offer: 'help',
    };
  }
  // The deadline runs from the request, so a restart that began late may still be going well.
  const timeLeft = restartedAt ? Date.parse(restartedAt) + USUAL_DOWNTIME - now : 0;
  if (failure === 'no_return' && restartedAt && timeLeft > 0) {
    return {
      tone: 'warning',
      title: 'It is not back yet',
      message: `Its restart began late, at ${formatTime(restartedAt)}. Leave it plugged in for another ${describeWait(timeLeft)}.`,
      offer: 'nothing',
    };
  }
  const title = failure === 'cancelled' ? 'It is safe to unplug' : 'The refresh failed';
  return {
    tone: failure === 'cancelled' ? 'info' : 'bad',
    title,
    message: FAILURE_REASONS[failure],
    offer: 'unplugging',
  };
}

function secondLook({failure, rechecking, helped}: Refresh, check: Check | null) {
  if (failure) {
    return 'It took longer than usual.';
  }
  if (rechecking) {
    return 'Checking the connection again…';
  }
  if (!check) {
    return undefined;
  }
  const signal =
    check.signal === 'unknown'
      ? 'We have no recent reading of its signal.'
      : `The latest reading of its signal is ${SIGNAL_NAMES[check.signal].toLowerCase()}.`;
  return `We checked again${helped ? ', and the restart helped' : ''}. ${signal}`;
}

function whileOnline(refresh: Refresh, check: Check | null): Outcome {
  const {failure, helped, fixed} = refresh;
  if (failure && failure !== 'no_return') {
    return {
      tone: 'warning',
      title: 'Online, but not restarted',
      message: FAILURE_REASONS[failure],
      offer: 'unplugging',
    };
  }
  // A borderline line usually works, so there only the subscriber can say.
  const isStillWrong = helped === false && check?.advice !== 'none' && check?.signal !== 'marginal';
  const fault = isStillWrong ? check?.title : undefined;
  if (fault || fixed === false) {
    return {
      tone: 'warning',
      title: 'The restart did not help',
      message: fault && `We checked again. ${fault}.`,
      offer: 'help',
    };
  }
  return {
    tone: 'good',
    title: 'Back online. Did that fix it?',
    message: secondLook(refresh, check),
    offer: 'question',
  };
}

/** The one thing to say after a refresh. How the device is now comes before how the refresh ended. */
export function outcomeOf(device: Device, refresh: Refresh, now: number): Outcome | null {
  if (refresh.fixed || now - Date.parse(refresh.requestedAt) > COUNTS_AS_TRIED_FOR) {
    return null;
  }
  return (device.lastCheck ?? device).online
    ? whileOnline(refresh, device.lastCheck)
    : whileOffline(refresh, now);
}

import {type Service, SERVICE_NAMES} from '#common/accounts';
import {type Check, type Device, DEVICE_NAMES, isUnderWay} from '#common/equipment';
import type {Outage} from '#common/outages';
import type {RefreshRow} from '../tables';

interface Evidence extends Pick<Check, 'signal' | 'outages' | 'online' | 'cablesChecked'> {
  type: Device['type'];
  mainService: Service | undefined;
  /** It answers, but has not finished joining the network. */
  isStuck: boolean;
  /** It refused this server's credentials, or no modem answers this server. */
  isOurFault: boolean;
  /** The signal was read after the cables were checked. */
  isReadSinceCables: boolean;
  /** The latest refresh, while it counts as tried. */
  refresh: RefreshRow | undefined;
}

type Verdict = Pick<Check, 'advice' | 'title' | 'message'>;
type Rule = (evidence: Evidence, device: string) => Verdict | false | undefined;

const say = (advice: Verdict['advice'], title: string, message: string) => ({
  advice,
  title,
  message,
});

const waitFor = ({service}: Outage, opening: string) =>
  say(
    'wait_for_outage',
    `${SERVICE_NAMES[service]} is out in your area`,
    `${opening} A restart will not end the outage, and service returns by itself after the repair.`,
  );

const mainOutage: Rule = ({outages, mainService}) => {
  const outage = outages.find(({service}) => service === mainService);
  return outage && waitFor(outage, 'The fault is in our network.');
};

/** Above any advice to touch the device, since a restart may come at any moment. */
const restarting: Rule = ({refresh}, device) =>
  isUnderWay(refresh) &&
  say(
    'none',
    'A refresh is under way',
    `Leave your ${device} plugged in. We check it again once it is back.`,
  );

const offline: Rule = ({online, refresh}, device) =>
  !online &&
  (refresh?.failure === 'no_return'
    ? say(
        'contact',
        `Your ${device} has not come back`,
        'We cannot reach it after its restart. An agent can test the line or replace it.',
      )
    : say(
        'check_power',
        `We cannot reach your ${device}`,
        'It may have no power. See that its lights are on, and that its cord and round cable are firmly in.',
      ));

const badLine: Rule = ({signal, cablesChecked, isReadSinceCables}, device) => {
  if (signal !== 'poor' && signal !== 'marginal') {
    return false;
  }
  const quality = signal === 'poor' ? 'poor' : 'borderline';
  if (!cablesChecked) {
    return say(
      'check_cables',
      `The signal to your ${device} is ${quality}`,
      `A ${quality} signal most often comes from a loose or damaged cable, which a restart will not fix.`,
    );
  }
  return isReadSinceCables
    ? say(
        'contact',
        `The signal is still ${quality}`,
        'You have checked the cables, so the fault may be outside your home. An agent can send a technician.',
      )
    : say(
        'contact',
        'We have no newer reading yet',
        `The signal was ${quality} before you checked the cables. If the trouble goes on, an agent can test the line.`,
      );
};

const stuck: Rule = ({isStuck, refresh}, device) =>
  isStuck &&
  say(
    refresh ? 'contact' : 'restart',
    `Your ${device} has not finished connecting`,
    `It answers, but has not joined our network. ${refresh ? 'An agent can look at how it is set up.' : 'A restart usually clears this.'}`,
  );

/** Below the device's own faults, since a Phone outage does not explain a bad Internet line. */
const otherOutage: Rule = ({outages: [outage]}, device) =>
  outage && waitFor(outage, `Your ${device} is online.`);

const unread: Rule = ({signal, isOurFault, refresh}, device) => {
  if (signal !== 'unknown') {
    return false;
  }
  if (isOurFault) {
    return say(
      'contact',
      'We could not finish the check',
      `A fault on our side kept us from reading your ${device}’s signal. Our staff have been alerted.`,
    );
  }
  const title = `Your ${device} is online`;
  const noReading = 'We have no recent reading of its signal.';
  if (!refresh) {
    return say('restart', title, `${noReading} If something is not working, try a restart.`);
  }
  return refresh.fixed
    ? say('none', title, `${noReading} You told us that the restart fixed the trouble.`)
    : say('contact', title, `${noReading} If the trouble goes on, an agent can test the line.`);
};

const LIKELY_CAUSES = {
  modem: 'the Wi-Fi or one of your own devices',
  cable_box: 'the TV’s input or its cable to the box',
};

const sound = ({type, refresh}: Evidence, device: string) =>
  refresh?.fixed === 0
    ? say(
        'contact',
        'We found no fault from here',
        'The signal is good, and a restart did not fix the trouble. An agent can look further.',
      )
    : say(
        'none',
        'Your connection looks good',
        `Your ${device} is online with a good signal. If something is still wrong, it is most likely ${LIKELY_CAUSES[type]}.`,
      );

/** The first that applies is the verdict. */
const RULES = [mainOutage, restarting, offline, badLine, stuck, otherOutage, unread];

export function verdictOn(evidence: Evidence): Verdict {
  const device = DEVICE_NAMES[evidence.type].toLowerCase();
  return RULES.map(rule => rule(evidence, device)).find(Boolean) || sound(evidence, device);
}

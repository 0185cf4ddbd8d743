import type {Device} from '#common/equipment';
import {Callout} from '../../../components/cards/Callout';
import {OfflineSteps} from '../NextSteps';
import {UnplugSteps} from './UnplugSteps';

/** The refresh is over on the server, one way or the other, and the phone has not heard which. */
export function OutOfTouch({device}: {device: Device}) {
  return (
    <>
      <Callout
        tone="warning"
        icon="wifi-off"
        title="This phone still cannot reach us"
        message="The refresh has ended. To see how it went, rejoin your Wi-Fi or use mobile data. If its lights went out only just now, give it 5 minutes before you try these steps."
        announce
      />
      <UnplugSteps device={device} />
      <OfflineSteps device={device} />
    </>
  );
}

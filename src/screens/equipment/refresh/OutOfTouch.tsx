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
        message="The refresh is over by now. Rejoin your Wi-Fi, or turn Wi-Fi off to use mobile data, to see how it went. If service is still out, try these steps."
        announce
      />
      <UnplugSteps device={device} />
      <OfflineSteps device={device} />
    </>
  );
}

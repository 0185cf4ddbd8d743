import {MINUTE} from '#common/dates';
import {type Refresh, REFRESH_DEADLINE} from '#common/equipment';
import {Button} from '../../../components/basics/Button';
import {Callout, Failure} from '../../../components/cards/Callout';
import {useCancelRefresh} from '../api';
import {describeWait} from '../wording';

/** Unplugging is advised only once the request is withdrawn, so that no restart follows it. */
export function StillWaiting({refresh, now}: {refresh: Refresh; now: number}) {
  const cancel = useCancelRefresh(refresh.id);
  const waited = now - Date.parse(refresh.requestedAt);
  if (refresh.status !== 'pending' || waited < MINUTE || waited >= REFRESH_DEADLINE) {
    return <Failure error={cancel.error} />;
  }
  return (
    <>
      <Callout
        tone="warning"
        title={refresh.unattended ? 'Nothing has picked this up yet' : 'We have not reached it yet'}
        message={`It may restart at any time in the next ${describeWait(REFRESH_DEADLINE - waited)}. Cancel before you unplug it.`}
      />
      <Failure error={cancel.error} />
      <Button
        look="outline"
        icon="power-plug-off"
        label="Cancel and restart by hand"
        busy={cancel.isPending}
        onPress={cancel.mutate}
      />
    </>
  );
}

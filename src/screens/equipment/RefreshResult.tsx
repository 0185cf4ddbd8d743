import {DAY, HOUR} from '#common/dates';
import {type Device, FAILURE_REASONS, type Refresh} from '#common/equipment';
import {useOnline} from '../../api/useOnline';
import {ButtonRow} from '../../components/basics/Button';
import {Callout, Failure} from '../../components/cards/Callout';
import {useAnswer} from './api';
import {NextSteps, UnplugSteps} from './NextSteps';

const RELEVANT_FOR = 6 * HOUR;
const TOO_MANY_IN_A_DAY = 3;

/** What follows a finished refresh: its result, the question, and a way on if it did not help. */
export function RefreshResult({
  device,
  refresh,
  now,
}: {
  device: Device;
  refresh: Refresh;
  now: number;
}) {
  const online = useOnline();
  const answer = useAnswer(refresh.id);
  const ageOf = (each: Refresh) => now - Date.parse(each.requestedAt);
  if (refresh.fixed || ageOf(refresh) > RELEVANT_FOR) {
    return null;
  }
  const goingInCircles =
    device.recentRefreshes.filter(each => ageOf(each) < DAY).length >= TOO_MANY_IN_A_DAY;
  const isAsking = !refresh.failure && refresh.fixed === null;
  return (
    <>
      {refresh.failure && (
        <Callout
          tone="bad"
          title="The refresh failed"
          message={FAILURE_REASONS[refresh.failure]}
          announce
        />
      )}
      {refresh.failure && <UnplugSteps device={device} />}
      {isAsking && (
        <Callout tone="good" title="Back online. Did that fix it?" announce>
          <ButtonRow
            buttons={[
              {
                label: 'Yes',
                spokenLabel: 'Yes, it is fixed',
                disabled: !online,
                onPress: () => answer.mutate(true),
              },
              {
                label: 'No',
                spokenLabel: 'No, it is not fixed',
                disabled: !online,
                onPress: () => answer.mutate(false),
              },
            ]}
          />
        </Callout>
      )}
      <Failure error={answer.error} />
      {goingInCircles && (
        <Callout
          tone="warning"
          title="Another restart is unlikely to help"
          message="This device has been refreshed three times in a day."
        />
      )}
      {(goingInCircles || !isAsking) && <NextSteps device={device} />}
    </>
  );
}

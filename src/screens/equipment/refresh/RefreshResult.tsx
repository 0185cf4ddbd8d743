import {DAY} from '#common/dates';
import type {Device, Refresh} from '#common/equipment';
import {useOnline} from '../../../api/useOnline';
import {ButtonRow} from '../../../components/basics/Button';
import {Copy} from '../../../components/basics/Copy';
import {Callout, Failure} from '../../../components/cards/Callout';
import {useAnswer} from '../api';
import {NextSteps} from '../NextSteps';
import {outcomeOf} from './outcome';
import {UnplugSteps} from './UnplugSteps';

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
  const outcome = outcomeOf(device, refresh, now);
  if (!outcome) {
    return null;
  }
  const {offer, ...words} = outcome;
  const goingInCircles =
    device.recentRefreshes.filter(each => now - Date.parse(each.requestedAt) < DAY).length >=
    TOO_MANY_IN_A_DAY;
  const reply = (label: string, spokenLabel: string, fixed: boolean) => ({
    label,
    spokenLabel,
    disabled: !online,
    onPress: () => answer.mutate(fixed),
  });
  return (
    <>
      {/* A countdown would be read out at every tick. */}
      <Callout {...words} announce={offer !== 'nothing'}>
        {offer === 'question' && (
          <ButtonRow
            buttons={[
              reply('Yes', 'Yes, it is fixed', true),
              reply('No', 'No, it is not fixed', false),
            ]}
          />
        )}
      </Callout>
      <Failure error={answer.error} />
      {offer === 'unplugging' && <UnplugSteps device={device} />}
      {goingInCircles && <Copy>After three refreshes in a day, another is unlikely to help.</Copy>}
      {(goingInCircles || offer === 'unplugging' || offer === 'help') && (
        <NextSteps device={device} />
      )}
    </>
  );
}

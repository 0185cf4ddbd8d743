import type {Device} from '#common/equipment';
import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Column} from '../../components/basics/Layout';
import {useNav} from '../../navigation/routes';
import {describeAttempts} from './wording';

const GUIDES = {modem: 'no-internet', cable_box: 'black-or-frozen-picture'};

const BY_HAND = {
  modem: [
    'Unplug the modem’s power cord. Take out its backup battery, if it has one.',
    'Wait 30 seconds, and check that the round cable is tight.',
    'Plug it in and allow 5 minutes for its lights to settle.',
  ],
  cable_box: [
    'Unplug the box’s power cord.',
    'Wait 30 seconds, and check that its cables are tight.',
    'Plug it in and allow 5 minutes, then turn it on.',
  ],
};

export function UnplugSteps({device}: {device: Device}) {
  return (
    <Column gap="xs">
      <Copy kind="strong">To restart it by hand</Copy>
      {BY_HAND[device.type].map((step, index) => (
        <Copy key={step}>{`${index + 1}. ${step}`}</Copy>
      ))}
    </Column>
  );
}

/** Where to go when restarting is not helping. */
export function NextSteps({device}: {device: Device}) {
  const navigation = useNav();
  const online = useOnline();
  return (
    <Column gap="sm">
      <Button
        look="outline"
        icon="book-open-variant"
        label="Follow the guide"
        onPress={() => navigation.navigate('Guide', {articleId: GUIDES[device.type]})}
      />
      <Button
        look="outline"
        icon="chat-outline"
        label="Chat with an agent"
        disabled={!online}
        onPress={() => navigation.navigate('Chat', {context: describeAttempts(device)})}
      />
    </Column>
  );
}

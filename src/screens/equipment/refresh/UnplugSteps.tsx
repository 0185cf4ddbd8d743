import type {Device} from '#common/equipment';
import {Copy} from '../../../components/basics/Copy';
import {Column} from '../../../components/basics/Layout';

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

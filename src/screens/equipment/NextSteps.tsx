import type {Check, Device} from '#common/equipment';
import {useOnline} from '../../api/useOnline';
import {type Action, Button} from '../../components/basics/Button';
import {Column} from '../../components/basics/Layout';
import {callSupport} from '../../device/dialer';
import {useNav} from '../../navigation/routes';
import {describeAttempts} from './wording';

const GUIDES = {
  offline: {label: 'Follow the guide', modem: 'no-internet', cable_box: 'black-or-frozen-picture'},
  cables: {label: 'Follow the cable guide', modem: 'check-cables', cable_box: 'check-cables'},
  indoors: {label: 'Something is still wrong', modem: 'wifi-coverage', cable_box: 'tv-no-signal'},
};

/** The ways on from a device, each taking along what was found and tried. */
export function useWaysOn(device: Device, check: Check | null = device.lastCheck) {
  const navigation = useNav();
  const online = useOnline();
  const context = describeAttempts(device, check);
  const guide = (topic: keyof typeof GUIDES): Action => ({
    icon: 'book-open-variant',
    label: GUIDES[topic].label,
    onPress: () => navigation.navigate('Guide', {articleId: GUIDES[topic][device.type], context}),
  });
  const chat: Action = {
    icon: 'chat-outline',
    label: 'Chat with an agent',
    disabled: !online,
    onPress: () => navigation.navigate('Chat', {context}),
  };
  return {guide, chat};
}

/** Where to go when restarting is not helping. */
export function NextSteps({device}: {device: Device}) {
  const {guide, chat} = useWaysOn(device);
  return (
    <Column gap="sm">
      <Button
        look="outline"
        {...guide(device.lastCheck?.advice === 'check_cables' ? 'cables' : 'offline')}
      />
      <Button look="outline" {...chat} />
    </Column>
  );
}

/** What still works when the phone cannot reach us. */
export function OfflineSteps({device}: {device: Device}) {
  const {guide} = useWaysOn(device);
  return (
    <Column gap="sm">
      <Button {...guide('offline')} />
      <Button look="outline" {...callSupport} />
    </Column>
  );
}

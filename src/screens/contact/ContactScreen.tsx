import provider from '../../../provider.json';
import {useAccountBlock} from '../../api/home';
import {useOnline} from '../../api/useOnline';
import {OptionRow} from '../../components/cards/OptionRow';
import {Screen} from '../../components/frame/Screen';
import {callSupport} from '../../device/dialer';
import type {RouteProps} from '../../navigation/routes';

export function ContactScreen({navigation}: RouteProps<'Contact'>) {
  const offline = !useOnline();
  const isBlocked = useAccountBlock() !== null;
  return (
    <Screen title="Contact" subtitle="We are here to help">
      <OptionRow
        label="Chat"
        detail="Message an agent"
        icon="chat"
        fill="brand"
        disabled={offline}
        onPress={() => navigation.navigate('Chat')}
      />
      <OptionRow
        {...callSupport}
        label="Call agent"
        detail={provider.supportPhone}
        fill="confirm"
      />
      <OptionRow
        label="Text messages"
        detail="Get texts about your account"
        icon="message-text"
        fill="violet"
        onPress={() => navigation.navigate('Texts')}
      />
      <OptionRow
        label="Feedback"
        detail="Tell us how we are doing"
        icon="star"
        fill="amber"
        disabled={offline}
        onPress={() => navigation.navigate('Feedback')}
      />
      {isBlocked && (
        <OptionRow
          label="Request data deletion"
          icon="delete"
          fill="destroy"
          onPress={() => navigation.navigate('DataDeletion')}
        />
      )}
    </Screen>
  );
}

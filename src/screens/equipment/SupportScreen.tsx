import {OptionRow} from '../../components/cards/OptionRow';
import {Screen} from '../../components/frame/Screen';
import type {RouteProps} from '../../navigation/routes';

export function SupportScreen({navigation}: RouteProps<'Support'>) {
  return (
    <Screen title="Support" subtitle="Fix it without a call">
      <OptionRow
        label="Check my connection"
        detail="Find the fault in a few seconds"
        icon="pulse"
        fill="sky"
        onPress={() => navigation.navigate('ConnectionCheck')}
      />
      <OptionRow
        label="Equipment"
        detail="Refresh your modem or cable box"
        icon="router-wireless"
        fill="brand"
        onPress={() => navigation.navigate('Equipment')}
      />
      <OptionRow
        label="Help"
        detail="Guides and answers, offline too"
        icon="book-open-variant"
        fill="violet"
        onPress={() => navigation.navigate('Help')}
      />
    </Screen>
  );
}

import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {callSupport} from '../../device/dialer';
import {useNav} from '../../navigation/routes';

/** The ways to a person. With `context`, chat opens with what was tried, to send or leave out. */
export function StillStuck({context}: {context?: string}) {
  const navigation = useNav();
  const online = useOnline();
  return (
    <>
      {context ? (
        <Button
          icon="chat"
          label={online ? 'Chat with an agent' : 'Chat needs a connection'}
          disabled={!online}
          onPress={() => navigation.navigate('Chat', {context})}
        />
      ) : (
        <Button
          look="outline"
          icon="headset"
          label="Contact us"
          onPress={() => navigation.navigate('Contact')}
        />
      )}
      <Button look="outline" {...callSupport} />
    </>
  );
}

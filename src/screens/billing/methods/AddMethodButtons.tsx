import {BANK_LIMIT_MESSAGE} from '#common/bank';
import {CARD_LIMIT_MESSAGE} from '#common/cards';
import {useOnline} from '../../../api/useOnline';
import {Button} from '../../../components/basics/Button';
import {Callout} from '../../../components/cards/Callout';
import {useNav} from '../../../navigation/routes';
import {useRoom} from './api';

/** Saves a card or a bank account and comes back to this screen, or says why there is no room. */
export function AddMethodButtons() {
  const navigation = useNav();
  const online = useOnline();
  const {offersBank, hasRoomForCard, hasRoomForBank} = useRoom();
  return (
    <>
      {!hasRoomForCard && <Callout tone="info" title={CARD_LIMIT_MESSAGE} />}
      <Button
        icon="plus"
        label="Add a card"
        disabled={!hasRoomForCard || !online}
        onPress={() => navigation.navigate('CardEntry', {purpose: 'save'})}
      />
      {offersBank && (
        <>
          {!hasRoomForBank && <Callout tone="info" title={BANK_LIMIT_MESSAGE} />}
          <Button
            look="outline"
            icon="bank-outline"
            label="Add a bank account"
            disabled={!hasRoomForBank || !online}
            onPress={() => navigation.navigate('BankAccountEntry')}
          />
        </>
      )}
    </>
  );
}

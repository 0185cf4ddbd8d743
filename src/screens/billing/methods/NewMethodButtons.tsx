import {useState} from 'react';
import {CARD_LIMIT_MESSAGE} from '#common/cards';
import {ButtonRow} from '../../../components/basics/Button';
import {Copy} from '../../../components/basics/Copy';
import {Toggle} from '../../../components/forms/Toggle';
import {ConfirmSheet} from '../../../components/frame/ConfirmSheet';
import {useNav} from '../../../navigation/routes';
import {useRoom} from './api';

/** They are quiet links when there is already something to pay with. */
export function NewMethodButtons({disabled, quiet}: {disabled: boolean; quiet: boolean}) {
  const navigation = useNav();
  const [asking, setAsking] = useState(false);
  const [wantsSaved, setWantsSaved] = useState(true);
  const {hasRoomForCard: hasRoom, hasRoomForBank, offersBank} = useRoom();
  const look = quiet ? 'link' : 'outline';
  const save = wantsSaved && hasRoom;

  function enterCard() {
    setAsking(false);
    navigation.navigate('CardEntry', {purpose: save ? 'saveAndPay' : 'payOnce'});
  }

  return (
    <>
      <ButtonRow
        buttons={[
          {
            look,
            icon: 'plus',
            label: offersBank && hasRoomForBank ? 'New card' : 'Use a new card',
            spokenLabel: 'Use a new card',
            disabled,
            onPress: () => setAsking(true),
          },
          offersBank &&
            hasRoomForBank && {
              look,
              icon: 'plus',
              label: 'Bank account',
              spokenLabel: 'Use a bank account',
              disabled,
              onPress: () => navigation.navigate('BankAccountEntry', {purpose: 'pay'}),
            },
        ]}
      />
      {asking && (
        <ConfirmSheet
          title="Use a new card"
          confirm={{label: 'Enter card', onPress: enterCard}}
          onCancel={() => setAsking(false)}>
          <Copy>
            You enter it in our card processor’s secure form. Nothing is charged until you confirm
            the payment.
          </Copy>
          <Toggle
            role="checkbox"
            label="Save this card for next time"
            detail={hasRoom ? undefined : CARD_LIMIT_MESSAGE}
            checked={save}
            disabled={!hasRoom}
            onChange={setWantsSaved}
          />
        </ConfirmSheet>
      )}
    </>
  );
}

import {useState} from 'react';
import {CARD_LIMIT_MESSAGE, MAX_SAVED_CARDS} from '#common/cards';
import {Button} from '../../../components/basics/Button';
import {Copy} from '../../../components/basics/Copy';
import {Toggle} from '../../../components/forms/Toggle';
import {ConfirmSheet} from '../../../components/frame/ConfirmSheet';
import {useNav} from '../../../navigation/routes';

export function NewCardButton({savedCount, disabled}: {savedCount: number; disabled: boolean}) {
  const navigation = useNav();
  const [asking, setAsking] = useState(false);
  const [wantsSaved, setWantsSaved] = useState(true);
  const hasRoom = savedCount < MAX_SAVED_CARDS;
  const save = wantsSaved && hasRoom;

  function enterCard() {
    setAsking(false);
    navigation.navigate('CardEntry', {purpose: save ? 'saveAndPay' : 'payOnce'});
  }

  return (
    <>
      <Button
        look="outline"
        icon="plus"
        label="Use a new card"
        disabled={disabled}
        onPress={() => setAsking(true)}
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

import {CARD_LIMIT_MESSAGE, MAX_SAVED_CARDS} from '#common/cards';
import {useOnline} from '../../../api/useOnline';
import {Button} from '../../../components/basics/Button';
import {Callout} from '../../../components/cards/Callout';
import {useNav} from '../../../navigation/routes';
import {useCards} from './api';

/** Saves a card and comes back to this screen, or says why there is no room for one. */
export function AddCardButton() {
  const navigation = useNav();
  const online = useOnline();
  const isFull = (useCards().data?.length ?? 0) >= MAX_SAVED_CARDS;
  return (
    <>
      {isFull && <Callout tone="info" title={CARD_LIMIT_MESSAGE} />}
      <Button
        icon="plus"
        label="Add a card"
        disabled={isFull || !online}
        onPress={() => navigation.navigate('CardEntry', {purpose: 'save'})}
      />
    </>
  );
}

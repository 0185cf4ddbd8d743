import {countOf} from '#common/words';
import {useHome} from '../../../api/home';
import {Callout} from '../../../components/cards/Callout';
import {listAmounts} from './wording';

/** Warns of the scheduled payments that deleting a payment method would cancel. */
export function CancelledWithMethod({methodId}: {methodId: string}) {
  const waiting = useHome().data?.scheduledPayments.filter(each => each.methodId === methodId);
  return waiting?.length ? (
    <Callout
      tone="warning"
      title={`This cancels ${countOf(waiting.length, 'scheduled payment')}`}
      message={`${listAmounts(waiting)} would not be paid.`}
    />
  ) : null;
}

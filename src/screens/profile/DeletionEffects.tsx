import {formatBalance, formatMoney} from '#common/money';
import type {Profile} from '#common/profile';
import {useHome} from '../../api/home';
import {Copy} from '../../components/basics/Copy';
import {Callout} from '../../components/cards/Callout';

/** What deleting the login does to automatic payments and the balance. */
export function DeletionEffects({profile: {autopayOn, balanceCents}}: {profile: Profile}) {
  const scheduled = useHome().data?.scheduledPayments ?? [];
  return (
    <>
      {autopayOn && (
        <Callout
          tone="warning"
          title="AutoPay will be turned off"
          message="It stays on until the deletion is carried out. After that, you must pay each bill another way."
        />
      )}
      {scheduled.length > 0 && (
        <Callout
          tone="warning"
          title="Scheduled payments will be cancelled"
          message="Any whose day comes before the deletion is carried out will still be made."
        />
      )}
      {balanceCents > 0 && (
        <Copy>You will still owe your balance of {formatMoney(balanceCents)}.</Copy>
      )}
      {balanceCents < 0 && <Copy>Your {formatBalance(balanceCents)} stays on your account.</Copy>}
      {balanceCents === 0 && <Copy>You owe nothing now. Any later bill must still be paid.</Copy>}
    </>
  );
}

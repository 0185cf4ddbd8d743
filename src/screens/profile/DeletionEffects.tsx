import {formatBalance, formatMoney} from '#common/money';
import type {Profile} from '#common/profile';
import {Copy} from '../../components/basics/Copy';
import {Callout} from '../../components/cards/Callout';

/** What deleting the login does to AutoPay and the balance. */
export function DeletionEffects({profile: {autopayOn, balanceCents}}: {profile: Profile}) {
  return (
    <>
      {autopayOn && (
        <Callout
          tone="warning"
          title="AutoPay will be turned off"
          message="It stays on until the deletion is carried out. After that, you must pay each bill another way."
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

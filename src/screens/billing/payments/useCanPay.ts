import type {Home} from '#common/home';
import {useOnline} from '../../../api/useOnline';
import {useAttempt} from './attempt';

/** A new payment needs a connection, and every earlier one to have a result. */
export function useCanPay(home: Home): boolean {
  const online = useOnline();
  const {attempt} = useAttempt();
  return online && attempt === null && !home.pendingPayment;
}

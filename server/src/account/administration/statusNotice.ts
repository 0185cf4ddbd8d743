import provider from '../../../../provider.json';
import type {Notice} from '../notifications/notify';
import type {AccountRow} from '../records/tables';

const ADVICE: Record<AccountRow['status'], string> = {
  active: 'You can manage it in the app again.',
  suspended: `Call ${provider.supportPhone} to settle it and restore your service.`,
  closed: `Call ${provider.supportPhone} about a final bill, or to start again.`,
};

/** Always mailed, since a suspended or closed account cannot open its inbox. */
export function statusNotice({status, lockCount}: AccountRow): Notice {
  const title = `Your account is ${status === 'active' ? 'active again' : status}`;
  const body = `${title}. ${ADVICE[status]}`;
  return {
    key: `status:${lockCount}`,
    type: 'account',
    title,
    body,
    bodyForUnconfirmed: body,
    link: {screen: 'Home'},
    isMandatory: true,
  };
}

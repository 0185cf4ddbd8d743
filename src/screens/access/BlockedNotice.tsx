import {useState} from 'react';
import type {AccountBlock} from '#common/accounts';
import {formatMoney} from '#common/money';
import {useHome} from '../../api/home';
import {signOut} from '../../api/session';
import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {Callout, Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {TotalRow} from '../../components/cards/Rows';
import {Screen} from '../../components/frame/Screen';
import {EmptyView} from '../../components/states/StateViews';
import {callSupport} from '../../device/dialer';
import {problemOf} from '../../device/errors';
import {useNav} from '../../navigation/routes';

const ADVICE = {
  suspended:
    'You cannot manage it in the app for now. Call us to settle it and restore your service.',
  closed: 'It can no longer be managed in the app. Call us about a final bill, or to start again.',
};

/** Stands in for every screen while the account is suspended or closed. */
export function BlockedNotice({block: {accountStatus, balanceCents}}: {block: AccountBlock}) {
  const home = useHome();
  const online = useOnline();
  const navigation = useNav();
  const [lastCheck, setLastCheck] = useState<unknown>();

  async function checkAgain() {
    setLastCheck(undefined);
    const {error} = await home.refetch();
    if (error) {
      setLastCheck(error);
    } else {
      navigation.popTo('Home');
    }
  }

  return (
    <Screen
      title={`Account ${accountStatus}`}
      actions={[
        {
          label: 'Check again',
          icon: 'refresh',
          busy: home.isFetching,
          disabled: !online,
          onPress: checkAgain,
        },
        {label: 'Sign out', icon: 'logout', onPress: signOut},
      ]}>
      {problemOf(lastCheck)?.code === 'account_inactive' ? (
        <Callout tone="info" title={`It is still ${accountStatus}`} announce />
      ) : (
        <Failure error={lastCheck} />
      )}
      <Card>
        <EmptyView
          icon="account-lock-outline"
          fill="amber"
          title={`Your account is ${accountStatus}`}
          message={ADVICE[accountStatus]}
        />
        {balanceCents > 0 && <TotalRow label="Amount owed" value={formatMoney(balanceCents)} />}
      </Card>
      <Button {...callSupport} />
      <Button
        look="outline"
        label="Contact"
        icon="headset"
        onPress={() => navigation.navigate('Contact')}
      />
    </Screen>
  );
}

import {Platform} from 'react-native';
import {maskAccountNumber} from '#common/words';
import {useHome} from '../../api/home';
import {Deferred} from '../../components/basics/Deferred';
import {Tiles} from '../../components/cards/Tile';
import {DataScreen} from '../../components/frame/DataScreen';
import {useDomains} from '../../navigation/domain';
import type {RouteProps} from '../../navigation/routes';
import {BalanceCard} from '../billing/BalanceCard';
import {Bell} from '../inbox/Bell';

export function HomeScreen({navigation}: RouteProps<'Home'>) {
  const domains = useDomains();
  const query = useHome();
  const account = query.data?.account;

  return (
    <DataScreen
      query={query}
      what="your account"
      overlap
      title={account ? `Hi, ${account.name.split(' ')[0]}` : 'Home'}
      subtitle={account && `Account ${maskAccountNumber(account.accountNumber)}`}
      accessory={<Bell unreadCount={query.data?.unreadCount ?? 0} />}
      actions={[
        {label: 'Contact', icon: 'headset', onPress: () => navigation.navigate('Contact')},
        // A browser has no pull-to-refresh.
        Platform.OS === 'web' && {label: 'Reload', icon: 'refresh', onPress: query.refetch},
      ]}>
      {home => (
        <>
          <BalanceCard home={home} />
          {domains.map(
            ({HomeBanner}, index) => HomeBanner && <HomeBanner key={index} home={home} />,
          )}
          <Deferred>
            <Tiles>
              {domains.map(({HomeTile}, index) => HomeTile && <HomeTile key={index} home={home} />)}
            </Tiles>
          </Deferred>
        </>
      )}
    </DataScreen>
  );
}

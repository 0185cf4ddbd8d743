import {maskAccountNumber} from '#common/words';
import {useHome} from '../../api/home';
import {signOut} from '../../api/session';
import {Card} from '../../components/cards/Card';
import {OptionRow} from '../../components/cards/OptionRow';
import {Row, Rows} from '../../components/cards/Rows';
import {DataScreen} from '../../components/frame/DataScreen';
import type {RouteProps} from '../../navigation/routes';
import {useProfile} from './api';
import {ConfirmEmailBanner} from './ConfirmEmailBanner';
import {OtherDevices} from './OtherDevices';

export function ProfileScreen({navigation}: RouteProps<'Profile'>) {
  const email = useProfile().data?.email;
  return (
    <DataScreen
      query={useHome()}
      what="your profile"
      title="Profile"
      subtitle={email}
      actions={[{label: 'Sign out', icon: 'logout', onPress: signOut}]}>
      {({account: {name, accountNumber, serviceAddress: address}}) => (
        <>
          <Card title={name}>
            <Rows>
              <Row label="Account" value={maskAccountNumber(accountNumber)} />
              <Row
                label="Service address"
                value={`${address.line1}\n${address.city}, ${address.state} ${address.zip}`}
              />
            </Rows>
          </Card>
          <ConfirmEmailBanner />
          <OptionRow
            label="Change email"
            icon="email-outline"
            fill="brand"
            onPress={() => navigation.navigate('ChangeEmail')}
          />
          <OptionRow
            label="Change password"
            icon="lock"
            fill="brand"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <OptionRow
            label="Request data deletion"
            icon="delete"
            fill="destroy"
            onPress={() => navigation.navigate('DataDeletion')}
          />
          <OtherDevices />
        </>
      )}
    </DataScreen>
  );
}

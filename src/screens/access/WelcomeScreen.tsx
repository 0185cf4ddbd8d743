import provider from '../../../provider.json';
import {Button} from '../../components/basics/Button';
import {useDomains} from '../../navigation/domain';
import {openLink} from '../../navigation/navigationRef';
import type {RouteProps} from '../../navigation/routes';
import {GuestFrame} from './GuestFrame';

export function WelcomeScreen({navigation}: RouteProps<'Welcome'>) {
  const openToAll = useDomains()
    .flatMap(domain => Object.entries(domain.screens))
    .filter(([, entry]) => entry.audience === 'everyone' && entry.menuIcon);
  return (
    <GuestFrame title={provider.name} subtitle="TV, Internet and Phone, without the phone call">
      <Button look="white" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      <Button look="glass" label="Register" onPress={() => navigation.navigate('Register')} />
      {openToAll.map(([screen, entry]) => (
        <Button
          key={screen}
          look="whiteLink"
          label={entry.title}
          icon={entry.menuIcon}
          onPress={() => openLink({screen})}
        />
      ))}
    </GuestFrame>
  );
}

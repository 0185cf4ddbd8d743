import provider from '../../../provider.json';
import {Button} from '../../components/basics/Button';
import {screenNames, screens} from '../../navigation/domains';
import {openLink} from '../../navigation/navigationRef';
import type {RouteProps} from '../../navigation/routes';
import {GuestFrame} from './GuestFrame';

export function WelcomeScreen({navigation}: RouteProps<'Welcome'>) {
  const openToAll = screenNames.filter(
    name => screens[name].audience === 'everyone' && screens[name].menuIcon,
  );
  return (
    <GuestFrame title={provider.name} subtitle="TV, Internet and Phone, without the phone call">
      <Button look="white" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      <Button look="glass" label="Register" onPress={() => navigation.navigate('Register')} />
      {openToAll.map(screen => (
        <Button
          key={screen}
          look="whiteLink"
          label={screens[screen].title}
          icon={screens[screen].menuIcon}
          onPress={() => openLink({screen})}
        />
      ))}
    </GuestFrame>
  );
}

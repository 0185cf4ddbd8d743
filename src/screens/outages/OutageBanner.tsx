import type {Home} from '#common/home';
import {useNav} from '../../navigation/routes';
import {useFollowHome} from './api';
import {OutageCallout} from './OutageCallout';

export function OutageBanner({home}: {home: Home}) {
  const navigation = useNav();
  useFollowHome();
  return home.outages.map(outage => (
    <OutageCallout key={outage.id} outage={outage} onPress={() => navigation.navigate('Outages')} />
  ));
}

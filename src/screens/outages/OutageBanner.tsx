import type {Home} from '#common/home';
import {useNav} from '../../navigation/routes';
import {OutageCallout} from './OutageCallout';

export function OutageBanner({home}: {home: Home}) {
  const navigation = useNav();
  return home.outages.map(outage => (
    <OutageCallout key={outage.id} outage={outage} onPress={() => navigation.navigate('Outages')} />
  ));
}

import {formatWindow} from '#common/appointments';
import type {Home} from '#common/home';
import {Tile} from '../../components/cards/Tile';
import {useNav} from '../../navigation/routes';
import {isLateVisit} from './lateness';

export function AppointmentsTile({home: {nextAppointment: next}}: {home: Home}) {
  const navigation = useNav();
  return (
    <Tile
      title="Appointments"
      summary={next ? `${isLateVisit(next) ? 'Late: ' : ''}${formatWindow(next)}` : 'None booked'}
      icon="calendar-clock"
      fill="violet"
      gradient="appointments"
      onPress={() => navigation.navigate('Appointments')}
    />
  );
}

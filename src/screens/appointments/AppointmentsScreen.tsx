import {type Appointment, formatWindow} from '#common/appointments';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Column, Line} from '../../components/basics/Layout';
import {PillBar} from '../../components/basics/PillBar';
import {Callout} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {useFitsOneLine} from '../../components/cards/ItemLine';
import {DataScreen} from '../../components/frame/DataScreen';
import {EmptyView} from '../../components/states/StateViews';
import {callSupport} from '../../device/dialer';
import type {RouteProps} from '../../navigation/routes';
import {useAppointments} from './api';
import {isLateVisit} from './lateness';

const STAGES = ['Scheduled', 'On the way', 'Done'];

function AppointmentCard({appointment}: {appointment: Appointment}) {
  const stage = appointment.status === 'en_route' ? 1 : 0;
  // On a line of its own, "Done" would read as how the visit stands.
  const named = useFitsOneLine() ? STAGES : [STAGES[stage]];
  return (
    <Card title={formatWindow(appointment)}>
      <Copy>{appointment.reason}</Copy>
      <Column gap="xs">
        <PillBar label={`Technician: ${STAGES[stage]}`} percent={stage ? 50 : 6} fill="violet" />
        <Line wrap aria-hidden>
          {named.map(name => (
            <Copy key={name} kind={name === STAGES[stage] ? 'strong' : 'small'}>
              {name}
            </Copy>
          ))}
        </Line>
      </Column>
      {isLateVisit(appointment) && (
        <Callout
          tone="warning"
          title="This visit is late"
          message="Its window has passed. If no technician has come, call us for a new time.">
          <Button {...callSupport} />
        </Callout>
      )}
    </Card>
  );
}

export function AppointmentsScreen({navigation}: RouteProps<'Appointments'>) {
  const contact = {
    label: 'Contact',
    icon: 'headset',
    onPress: () => navigation.navigate('Contact'),
  } as const;
  return (
    <DataScreen
      query={useAppointments()}
      what="your appointments"
      title="Appointments"
      subtitle="Times are those at your address"
      actions={[contact]}>
      {appointments =>
        appointments.length > 0 ? (
          appointments.map(appointment => (
            <AppointmentCard key={appointment.id} appointment={appointment} />
          ))
        ) : (
          <EmptyView
            icon="calendar-blank"
            fill="violet"
            title="No upcoming appointments"
            message="Get in touch to book a visit."
            action={contact}
          />
        )
      }
    </DataScreen>
  );
}

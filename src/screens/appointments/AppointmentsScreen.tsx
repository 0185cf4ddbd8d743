import {type Appointment, formatWindow} from '#common/appointments';
import {Copy} from '../../components/basics/Copy';
import {Column, Line} from '../../components/basics/Layout';
import {PillBar} from '../../components/basics/PillBar';
import {Card} from '../../components/cards/Card';
import {DataScreen} from '../../components/frame/DataScreen';
import {EmptyView} from '../../components/states/StateViews';
import type {RouteProps} from '../../navigation/routes';
import {useAppointments} from './api';

const STAGES = ['Scheduled', 'On the way', 'Done'];

function AppointmentCard({appointment}: {appointment: Appointment}) {
  const stage = appointment.status === 'en_route' ? 1 : 0;
  return (
    <Card title={formatWindow(appointment)}>
      <Copy>{appointment.reason}</Copy>
      <Column gap="xs">
        <PillBar label={`Technician: ${STAGES[stage]}`} percent={stage ? 50 : 6} fill="violet" />
        <Line wrap aria-hidden>
          {STAGES.map((name, index) => (
            <Copy key={name} kind={index === stage ? 'strong' : 'small'}>
              {name}
            </Copy>
          ))}
        </Line>
      </Column>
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

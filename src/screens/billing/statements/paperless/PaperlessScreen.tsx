import {useMutation} from '@tanstack/react-query';
import {useController} from 'react-hook-form';
import {formatDate} from '#common/dates';
import {
  type Paperless,
  PAPERLESS_CONSENT,
  PAPERLESS_ENDINGS,
  paperlessRequestSchema,
} from '#common/paperless';
import {useOnline} from '../../../../api/useOnline';
import {Button} from '../../../../components/basics/Button';
import {Copy} from '../../../../components/basics/Copy';
import {announce} from '../../../../components/basics/screenReader';
import {Callout, Failure} from '../../../../components/cards/Callout';
import {FormCard} from '../../../../components/cards/Card';
import {FieldError} from '../../../../components/forms/FieldError';
import {Submit} from '../../../../components/forms/Submit';
import {Toggle} from '../../../../components/forms/Toggle';
import {useServerForm} from '../../../../components/forms/useServerForm';
import {DataScreen} from '../../../../components/frame/DataScreen';
import {useNav} from '../../../../navigation/routes';
import {usePaperless, useSetPaperless} from './api';

const OFF = 'Paperless billing is off';

function ConfirmFirst({email}: Paperless) {
  const navigation = useNav();
  return (
    <FormCard>
      <Copy>{`To go paperless, first confirm that our email reaches ${email}.`}</Copy>
      <Button label="Confirm email" onPress={() => navigation.navigate('ConfirmEmail')} />
    </FormCard>
  );
}

function TurnOn({email}: Paperless) {
  const form = useServerForm(
    paperlessRequestSchema,
    {enrolled: true, consent: false},
    useSetPaperless(),
  );
  const {field, fieldState} = useController({control: form.control, name: 'consent'});
  return (
    <FormCard>
      <Copy>{`Go paperless, and we will email ${email} when each bill is ready, with its total and due date. The whole bill and its PDF are here.`}</Copy>
      <Toggle
        role="checkbox"
        label={PAPERLESS_CONSENT}
        checked={Boolean(field.value)}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      <Submit form={form} label="Go paperless" />
    </FormCard>
  );
}

function Off(status: Paperless) {
  const {endedFor, emailConfirmed} = status;
  return (
    <>
      <Callout
        tone={endedFor && endedFor !== 'subscriber' ? 'warning' : 'info'}
        icon="mailbox-outline"
        title={OFF}
        message={
          endedFor ? `${PAPERLESS_ENDINGS[endedFor]} Your bills will come on paper.` : undefined
        }
      />
      {emailConfirmed ? <TurnOn {...status} /> : <ConfirmFirst {...status} />}
    </>
  );
}

function On({email, since}: {email: string; since: string}) {
  const online = useOnline();
  const turnOff = useMutation({mutationFn: useSetPaperless(), onSuccess: () => announce(OFF)});
  return (
    <>
      <Callout
        tone="good"
        icon="leaf"
        title="Paperless billing is on"
        announce
        message={`Since ${formatDate(since)}. We email ${email} when each bill is ready, whatever your notification settings say.`}
      />
      <Failure error={turnOff.error} />
      <Button
        look="outline"
        label="Get paper bills again"
        busy={turnOff.isPending}
        disabled={!online}
        onPress={() => turnOff.mutate({enrolled: false})}
      />
    </>
  );
}

export function PaperlessScreen() {
  return (
    <DataScreen query={usePaperless()} what="your choice" title="Paperless billing">
      {status =>
        status.since ? <On email={status.email} since={status.since} /> : <Off {...status} />
      }
    </DataScreen>
  );
}

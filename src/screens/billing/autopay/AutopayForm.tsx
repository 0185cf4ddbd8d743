import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {authorizationWording, type Autopay} from '#common/autopay';
import type {PaymentMethod} from '#common/cards';
import {formatMoney} from '#common/money';
import {typedPaymentField} from '#common/payments';
import {Button} from '../../../components/basics/Button';
import {Copy, Heading} from '../../../components/basics/Copy';
import {Card} from '../../../components/cards/Card';
import {Field} from '../../../components/forms/Field';
import {Submit} from '../../../components/forms/Submit';
import {Toggle} from '../../../components/forms/Toggle';
import {useServerForm} from '../../../components/forms/useServerForm';
import {MethodChoices} from '../methods/MethodChoices';
import {useSetAutopay} from './api';
import {NextCharge} from './NextCharge';

const limitField = z
  .string()
  .transform(typed => typed.trim() || undefined)
  .pipe(typedPaymentField.optional());
const formSchema = z.object({limit: limitField});

interface AutopayFormProps {
  autopay: Autopay;
  /** At least one has not expired. */
  methods: PaymentMethod[];
  onDone(): void;
}

export function AutopayForm({autopay, methods, onDone}: AutopayFormProps) {
  const setAutopay = useSetAutopay();
  const [chosenId, choose] = useState(autopay.methodId);
  const usable = methods.filter(each => !each.expired);
  const method = usable.find(each => each.id === chosenId) ?? usable[0]!;
  const isOn = autopay.state === 'on';
  const seenAmountCents = isOn ? undefined : (autopay.firstCharge?.amountCents ?? 0);
  const form = useServerForm(
    formSchema,
    {limit: autopay.maxCents ? formatMoney(autopay.maxCents) : ''},
    ({limit}) =>
      setAutopay({methodId: method.id, maxCents: limit, seenAmountCents, consent: true}).then(
        onDone,
      ),
  );
  const limit = limitField.safeParse(useWatch({control: form.control, name: 'limit'})).data;
  const wording = authorizationWording(method, limit);
  // Agreement is to this very offer, so another method, limit or first charge asks for it again.
  const offer = `${wording} ${seenAmountCents}`;
  const [agreedTo, setAgreedTo] = useState('');

  return (
    <>
      <Heading>Pay with</Heading>
      <MethodChoices methods={methods} chosenId={method.id} onChoose={choose} />
      <Card>
        <Field
          control={form.control}
          name="limit"
          label="Limit (optional)"
          hint="In dollars. If a bill is higher, we charge nothing and tell you."
          placeholder="No limit"
          inputMode="decimal"
        />
      </Card>
      <NextCharge autopay={autopay} terms={{...method, maxCents: limit}} />
      <Card title="Your authorization">
        <Copy>{wording}</Copy>
        <Toggle
          role="checkbox"
          label="I agree"
          detail={
            agreedTo && agreedTo !== offer
              ? 'The terms have changed, so please agree again.'
              : undefined
          }
          checked={agreedTo === offer}
          onChange={checked => setAgreedTo(checked ? offer : '')}
        />
      </Card>
      <Submit
        form={form}
        look="confirm"
        label={isOn ? 'Save changes' : 'Turn on AutoPay'}
        disabled={agreedTo !== offer}
      />
      {isOn && <Button look="outline" label="Cancel" onPress={onDone} />}
    </>
  );
}

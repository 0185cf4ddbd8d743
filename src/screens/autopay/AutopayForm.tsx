import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';

import {authorizationWording, type Autopay} from '../../../common/autopay';
import type {PaymentMethod} from '../../../common/cards';
import {formatDay} from '../../../common/dates';
import {formatMoney} from '../../../common/money';
import {typedPaymentField} from '../../../common/payments';
import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {Copy, Heading} from '../../components/basics/Copy';
import {Callout, Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {Field} from '../../components/forms/Field';
import {Toggle} from '../../components/forms/Toggle';
import {useServerForm} from '../../components/forms/useServerForm';
import {CardChoices} from '../payments/CardChoices';
import {useSetAutopay} from './api';

const limitField = z
  .string()
  .transform(typed => typed.trim() || undefined)
  .pipe(typedPaymentField.optional());
const formSchema = z.object({limit: limitField});

function Start({first, limit = Infinity}: {first: Autopay['firstCharge']; limit?: number}) {
  if (!first) {
    return (
      <Callout
        tone="info"
        title="It starts with your next statement"
        message="Anything due today or earlier is not charged now."
      />
    );
  }
  const [amount, day] = [formatMoney(first.amountCents), formatDay(first.date)];
  return first.amountCents > limit ? (
    <Callout
      tone="warning"
      title={`The ${amount} due ${day} is over this limit`}
      message="You would pay that bill yourself."
    />
  ) : (
    <Callout
      tone="info"
      title={`It starts ${day}, with ${amount}`}
      message="Nothing is charged today."
    />
  );
}

interface AutopayFormProps {
  autopay: Autopay;
  /** At least one has not expired. */
  cards: PaymentMethod[];
  onDone(): void;
}

export function AutopayForm({autopay, cards, onDone}: AutopayFormProps) {
  const online = useOnline();
  const setAutopay = useSetAutopay();
  const [chosenId, choose] = useState(autopay.methodId);
  const usable = cards.filter(each => !each.expired);
  const card = usable.find(each => each.id === chosenId) ?? usable[0]!;
  const form = useServerForm(
    formSchema,
    {limit: autopay.maxCents ? formatMoney(autopay.maxCents) : ''},
    ({limit}) => setAutopay({methodId: card.id, maxCents: limit, consent: true}).then(onDone),
  );
  const limit = limitField.safeParse(useWatch({control: form.control, name: 'limit'})).data;
  // Agreement is to these very words, so another card or limit asks for it again.
  const wording = authorizationWording(card, limit);
  const [agreedTo, setAgreedTo] = useState('');
  const isOn = autopay.state === 'on';

  return (
    <>
      {!isOn && <Start first={autopay.firstCharge} limit={limit} />}
      <Heading>Pay with</Heading>
      <CardChoices cards={cards} chosenId={card.id} onChoose={choose} />
      <Card>
        <Field
          control={form.control}
          name="limit"
          label="Limit (optional)"
          hint="If a bill is higher, we charge nothing and tell you."
          inputMode="decimal"
        />
      </Card>
      <Card>
        <Copy>{wording}</Copy>
        <Toggle
          role="checkbox"
          label="I agree"
          checked={agreedTo === wording}
          onChange={checked => setAgreedTo(checked ? wording : '')}
        />
      </Card>
      <Failure error={form.failure} />
      <Button
        look="confirm"
        label={isOn ? 'Save changes' : 'Turn on AutoPay'}
        busy={form.sending}
        disabled={!online || agreedTo !== wording}
        onPress={form.submit}
      />
      {isOn && <Button look="outline" label="Cancel" onPress={onDone} />}
    </>
  );
}

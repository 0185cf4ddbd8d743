import {useEffect, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {
  ACCOUNT_TYPE_NAMES,
  bankAccountRequestSchema,
  bankAuthorizationWording,
  shownOf,
} from '#common/bank';
import {Copy} from '../../../components/basics/Copy';
import {Card, FormCard} from '../../../components/cards/Card';
import {Field} from '../../../components/forms/Field';
import {Pills} from '../../../components/forms/Pills';
import {Submit} from '../../../components/forms/Submit';
import {Toggle} from '../../../components/forms/Toggle';
import {useServerForm} from '../../../components/forms/useServerForm';
import {useSaveBankAccount} from './api';
import {CheckDrawing} from './CheckDrawing';
import {UnsavedWarning} from './UnsavedWarning';

const readNumber = (typed: unknown) =>
  bankAccountRequestSchema.shape.accountNumber.safeParse(typed).data;

const formSchema = bankAccountRequestSchema
  .omit({consent: true})
  .extend({numberAgain: z.string()})
  .refine(typed => readNumber(typed.numberAgain) === readNumber(typed.accountNumber), {
    path: ['numberAgain'],
    error: 'The two account numbers do not match.',
    when: () => true,
  });

// The phone is asked not to offer or remember these.
const NUMBER_FIELD = {
  inputMode: 'numeric',
  autoComplete: 'off',
  importantForAutofill: 'no',
} as const;

export function BankAccountForm({onSaved}: {onSaved(methodId: string): void}) {
  const save = useSaveBankAccount();
  const [hasAgreed, setHasAgreed] = useState(false);
  const [savedId, setSavedId] = useState<string>();
  const form = useServerForm(
    formSchema,
    {
      holderName: '',
      accountType: 'checking' as const,
      routingNumber: '',
      accountNumber: '',
      numberAgain: '',
    },
    async typed => {
      const method = await save(bankAccountRequestSchema.parse({...typed, consent: hasAgreed}));
      setSavedId(method.id);
    },
  );
  const {control} = form;
  const {field: accountType} = useController({control, name: 'accountType'});
  const accountNumber = readNumber(useWatch({control, name: 'accountNumber'}));

  // Only once the warning about leaving has stood down.
  useEffect(() => {
    if (savedId) {
      onSaved(savedId);
    }
  }, [savedId, onSaved]);

  return (
    <>
      <FormCard>
        <Field
          control={control}
          name="holderName"
          label="Name on the account"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('routingNumber')}
        />
        <Pills
          label="Account type"
          options={Object.entries(ACCOUNT_TYPE_NAMES)}
          value={accountType.value}
          onChange={accountType.onChange}
        />
        <CheckDrawing />
        <Field
          {...NUMBER_FIELD}
          control={control}
          name="routingNumber"
          label="Routing number"
          hint="No checks? Your bank’s app or statement has both numbers."
        />
        <Field
          {...NUMBER_FIELD}
          control={control}
          name="accountNumber"
          label="Account number"
          hint="With any zeros in front. It is not your debit card’s number."
        />
        <Field
          {...NUMBER_FIELD}
          control={control}
          name="numberAgain"
          label="Account number again"
        />
      </FormCard>
      <Card title="Your authorization">
        <Copy>
          {bankAuthorizationWording(
            accountNumber ? shownOf({accountType: accountType.value, accountNumber}) : undefined,
          )}
        </Copy>
        <Toggle role="checkbox" label="I agree" checked={hasAgreed} onChange={setHasAgreed} />
      </Card>
      <Submit form={form} label="Save bank account" disabled={!hasAgreed} />
      <UnsavedWarning isUnsaved={form.formState.isDirty && !savedId} />
    </>
  );
}

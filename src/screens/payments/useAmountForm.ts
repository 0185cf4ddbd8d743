import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {formatBalance, formatMoney, suggestedPaymentCents} from '../../../common/money';
import {typedPaymentField} from '../../../common/payments';

const resolver = zodResolver(z.object({amount: typedPaymentField}));

function limitNote(balanceCents: number, suggested: number | null): string {
  if (suggested === null) {
    return 'Nothing is due. Anything that you pay becomes a credit.';
  }
  if (suggested === balanceCents) {
    return '';
  }
  return `The ${suggested > balanceCents ? 'smallest' : 'largest'} payment is ${formatMoney(suggested)}.`;
}

/** The amount follows the balance until the subscriber types one of their own. */
export function useAmountForm(balanceCents: number) {
  const suggested = suggestedPaymentCents(balanceCents);
  const amount = suggested === null ? '' : formatMoney(suggested);
  const form = useForm({resolver, defaultValues: {amount}});
  const {
    reset,
    formState: {isDirty},
  } = form;
  useEffect(() => {
    if (!isDirty) {
      reset({amount});
    }
  }, [amount, isDirty, reset]);
  const cents = typedPaymentField.safeParse(useWatch({control: form.control, name: 'amount'})).data;
  const afterwards = cents && `Balance after this payment: ${formatBalance(balanceCents - cents)}`;
  const hint = [limitNote(balanceCents, suggested), afterwards].filter(Boolean).join(' ');
  return {form, hint};
}

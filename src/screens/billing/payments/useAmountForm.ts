import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {z} from 'zod';
import type {Home} from '#common/home';
import {formatBalance, formatMoney, suggestedPaymentCents} from '#common/money';
import {typedPaymentField} from '#common/payments';
import {beingCheckedCents, overdueCents, owedCents} from '../owed';

const resolver = zodResolver(z.object({amount: typedPaymentField}));

type Offer = 'pastDue' | 'balance' | 'other';

function asTyped(cents: number): string {
  const suggested = suggestedPaymentCents(cents);
  return suggested === null ? '' : formatMoney(suggested);
}

function limitNote(cents: number) {
  const suggested = suggestedPaymentCents(cents) ?? cents;
  return (
    suggested !== cents &&
    `The ${suggested > cents ? 'smallest' : 'largest'} payment is ${formatMoney(suggested)}.`
  );
}

function balanceNote(home: Home) {
  const {balanceCents} = home.account;
  if (balanceCents <= 0) {
    return 'Nothing is due. Anything that you pay becomes a credit.';
  }
  const leftOutCents = beingCheckedCents(home);
  return (
    leftOutCents > 0 &&
    `${formatMoney(leftOutCents)} of your balance is being checked, so you need not pay it yet.`
  );
}

/** The amount follows the balance, or its past due part, until the subscriber types their own. */
export function useAmountForm(home: Home) {
  const offered = {pastDue: overdueCents(home), balance: owedCents(home), other: 0};
  const isPartlyLate = offered.pastDue > 0 && offered.pastDue < offered.balance;
  const [picked, pick] = useState<Offer>('balance');
  const offer = isPartlyLate ? picked : 'balance';
  const amount = asTyped(offered[offer]);

  const form = useForm({resolver, defaultValues: {amount}});
  const {
    resetField,
    formState: {isDirty},
  } = form;
  useEffect(() => {
    if (!isDirty) {
      resetField('amount', {defaultValue: amount});
    }
  }, [amount, isDirty, resetField]);

  function onChange(next: Offer) {
    pick(next);
    if (next === 'other') {
      form.setFocus('amount');
    } else {
      resetField('amount', {defaultValue: asTyped(offered[next])});
    }
  }

  const options: [Offer, string][] = [
    ['pastDue', 'Past due'],
    ['balance', offered.balance < home.account.balanceCents ? 'Confirmed' : 'Balance'],
    ['other', 'Other'],
  ];
  const cents = typedPaymentField.safeParse(useWatch({control: form.control, name: 'amount'})).data;
  const afterwards =
    cents && `Balance after this payment: ${formatBalance(home.account.balanceCents - cents)}`;
  return {
    form,
    hint: [balanceNote(home), limitNote(offered[offer]), afterwards].filter(Boolean).join(' '),
    offers: isPartlyLate && {options, value: isDirty ? 'other' : offer, onChange},
  };
}

import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {Field} from '../../components/forms/Field';

export const BLANK_FACTS = {accountNumber: '', zip: '', phoneLast4: ''};

const FIELDS = [
  {name: 'accountNumber', label: 'Account number', icon: 'pound', autoComplete: 'off'},
  {name: 'zip', label: 'Service ZIP code', icon: 'map-marker-outline', autoComplete: 'postal-code'},
  {
    name: 'phoneLast4',
    label: 'Last 4 digits of your phone',
    icon: 'phone-outline',
    autoComplete: 'off',
  },
] as const;

/** The three facts that are printed on a bill. */
export function AccountFactFields<Values extends FieldValues, Parsed>({
  control,
}: {
  control: Control<Values, unknown, Parsed>;
}) {
  return FIELDS.map(({name, ...field}) => (
    <Field
      key={name}
      {...field}
      look="glass"
      inputMode="numeric"
      control={control}
      name={name as FieldPath<Values>}
    />
  ));
}

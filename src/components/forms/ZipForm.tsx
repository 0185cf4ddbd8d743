import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {zipField} from '#common/fields';
import {Button} from '../basics/Button';
import {FormCard} from '../cards/Card';
import {Field} from './Field';

const resolver = zodResolver(z.object({zip: zipField}));

export function ZipForm({action, onZip}: {action: string; onZip(zip: string): void}) {
  const form = useForm({resolver, defaultValues: {zip: ''}});
  const submit = form.handleSubmit(({zip}) => onZip(zip));
  return (
    <FormCard>
      <Field
        control={form.control}
        name="zip"
        label="ZIP code"
        inputMode="numeric"
        autoComplete="postal-code"
        onSubmitEditing={() => submit()}
      />
      <Button label={action} onPress={submit} />
    </FormCard>
  );
}

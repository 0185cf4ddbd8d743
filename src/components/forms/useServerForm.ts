import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {type DefaultValues, type FieldPath, type FieldValues, useForm} from 'react-hook-form';
import type {z} from 'zod';
import {problemOf} from '../../device/errors';

/**
 * A form checked by the schema that the server uses. The server's complaints about a field
 * show beside it, and any other failure comes back as `failure`. Typed text is always kept.
 */
export function useServerForm<Values extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<Values>,
  send: (values: Parsed) => Promise<unknown>,
) {
  const form = useForm<Values, unknown, Parsed>({resolver: zodResolver(schema), defaultValues});
  const fieldErrorsOf = (error: unknown) =>
    problemOf(error)?.errors?.filter(({field}) => field in defaultValues) ?? [];

  const mutation = useMutation({
    mutationFn: send,
    onError(error) {
      for (const {field, message} of fieldErrorsOf(error)) {
        form.setError(field as FieldPath<Values>, {message}, {shouldFocus: true});
      }
    },
  });

  return {
    ...form,
    submit: () => mutation.isPending || form.handleSubmit(values => mutation.mutate(values))(),
    sending: mutation.isPending,
    failure: fieldErrorsOf(mutation.error).length > 0 ? null : mutation.error,
  };
}

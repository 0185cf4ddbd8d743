import {useState} from 'react';
import {type EmailChange, emailChangeSchema} from '#common/profile';
import {FormCard} from '../../components/cards/Card';
import {Field} from '../../components/forms/Field';
import {Submit} from '../../components/forms/Submit';
import {useServerForm} from '../../components/forms/useServerForm';
import {Screen} from '../../components/frame/Screen';
import type {RouteProps} from '../../navigation/routes';
import {CURRENT_PASSWORD_FIELD, EMAIL_FIELD} from '../access/fieldPresets';
import {requestEmailChange} from './api';
import {EmailCodeForm} from './EmailCodeForm';

export function ChangeEmailScreen({navigation}: RouteProps<'ChangeEmail'>) {
  const [awaitingCode, setAwaitingCode] = useState<EmailChange>();
  const form = useServerForm(emailChangeSchema, {email: '', password: ''}, change =>
    requestEmailChange(change).then(() => setAwaitingCode(change)),
  );
  return (
    <Screen title="Change email">
      {awaitingCode ? (
        <EmailCodeForm
          instructions={`We sent a 6-digit code to ${awaitingCode.email}. Your email changes once you enter it.`}
          resend={() => requestEmailChange(awaitingCode)}
          onWrongAddress={() => setAwaitingCode(undefined)}
          onConfirmed={() => navigation.replace('ConfirmEmail')}
        />
      ) : (
        <FormCard>
          <Field
            {...EMAIL_FIELD}
            look="plain"
            control={form.control}
            name="email"
            label="New email"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <Field
            {...CURRENT_PASSWORD_FIELD}
            control={form.control}
            name="password"
            label="Password"
            onSubmitEditing={form.submit}
          />
          <Submit form={form} label="Email me a code" />
        </FormCard>
      )}
    </Screen>
  );
}

import {useState} from 'react';
import {passwordChangeSchema} from '#common/profile';
import {Callout} from '../../components/cards/Callout';
import {FormCard} from '../../components/cards/Card';
import {Field} from '../../components/forms/Field';
import {Submit} from '../../components/forms/Submit';
import {useServerForm} from '../../components/forms/useServerForm';
import {Screen} from '../../components/frame/Screen';
import {CURRENT_PASSWORD_FIELD, NEW_PASSWORD_FIELD} from '../access/fieldPresets';
import {changePassword} from './api';

export function ChangePasswordScreen() {
  const [changed, setChanged] = useState(false);
  const form = useServerForm(passwordChangeSchema, {currentPassword: '', password: ''}, change =>
    changePassword(change).then(() => setChanged(true)),
  );
  return (
    <Screen title="Change password">
      {changed ? (
        <Callout
          tone="good"
          title="Your password is changed"
          message="Every other device has been signed out."
          announce
        />
      ) : (
        <FormCard>
          <Field
            {...CURRENT_PASSWORD_FIELD}
            control={form.control}
            name="currentPassword"
            label="Current password"
          />
          <Field
            {...NEW_PASSWORD_FIELD}
            look="plain"
            control={form.control}
            name="password"
            label="New password"
            onSubmitEditing={form.submit}
          />
          <Submit form={form} label="Save password" />
        </FormCard>
      )}
    </Screen>
  );
}

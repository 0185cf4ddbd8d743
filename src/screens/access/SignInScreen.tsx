import {signInSchema} from '#common/auth';
import provider from '../../../provider.json';
import {useSession} from '../../api/session';
import {Button} from '../../components/basics/Button';
import {Callout, Failure} from '../../components/cards/Callout';
import {Field} from '../../components/forms/Field';
import {useServerForm} from '../../components/forms/useServerForm';
import type {RouteProps} from '../../navigation/routes';
import {signIn} from './api';
import {CURRENT_PASSWORD_FIELD, EMAIL_FIELD} from './fieldPresets';
import {GuestFrame} from './GuestFrame';
import {typedEmail} from './typedEmail';

export function SignInScreen({navigation}: RouteProps<'SignIn'>) {
  const session = useSession();
  const form = useServerForm(signInSchema, {email: '', password: ''}, signIn);
  return (
    <GuestFrame title={provider.name} subtitle="Sign in to your account">
      {session.status === 'guest' && session.expired && (
        <Callout
          tone="info"
          title="Your session has ended"
          message="Sign in to pick up where you were."
          announce
        />
      )}
      <Field
        {...EMAIL_FIELD}
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Field
        {...CURRENT_PASSWORD_FIELD}
        look="glass"
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Failure error={form.failure} />
      <Button look="white" label="Sign in" busy={form.sending} onPress={form.submit} />
      <Button
        look="whiteLink"
        label="Forgot password"
        onPress={() => {
          typedEmail.current = form.getValues('email');
          navigation.navigate('ForgotPassword');
        }}
      />
    </GuestFrame>
  );
}

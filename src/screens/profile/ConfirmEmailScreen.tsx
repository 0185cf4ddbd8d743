import {Button} from '../../components/basics/Button';
import {Callout} from '../../components/cards/Callout';
import {DataScreen} from '../../components/frame/DataScreen';
import type {RouteProps} from '../../navigation/routes';
import {resendEmailCode, useProfile} from './api';
import {EmailCodeForm} from './EmailCodeForm';

export function ConfirmEmailScreen({navigation}: RouteProps<'ConfirmEmail'>) {
  return (
    <DataScreen query={useProfile()} what="your profile" title="Confirm email">
      {({email, emailConfirmed}) =>
        emailConfirmed ? (
          <>
            <Callout
              tone="good"
              title="Your email is confirmed"
              message={`You sign in with ${email}.`}
              announce
            />
            <Button label="Done" onPress={navigation.goBack} />
          </>
        ) : (
          <EmailCodeForm
            instructions={`Enter the 6-digit code from our email to ${email}. If you have none, send a new one.`}
            resend={resendEmailCode}
            onWrongAddress={() => navigation.replace('ChangeEmail')}
          />
        )
      }
    </DataScreen>
  );
}

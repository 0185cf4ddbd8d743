import type {Home} from '#common/home';
import {Callout} from '../../../components/cards/Callout';
import {adviceOn} from './wording';

interface AutopayCalloutProps {
  home: Home;
  /** Takes the place of the usual advice. */
  note?: string;
  announce?: boolean;
  onPress?(): void;
}

/** What AutoPay will charge and when, or why it will not. Nothing while it is off. */
export function AutopayCallout({home, note, ...rest}: AutopayCalloutProps) {
  if (home.autopay?.state !== 'on') {
    return null;
  }
  const {mustPay, advice} = note ? {mustPay: false, advice: note} : adviceOn(home);
  return (
    <Callout
      tone={mustPay ? 'warning' : 'info'}
      icon={mustPay ? undefined : 'autorenew'}
      title={home.autopay.message}
      message={advice}
      {...rest}
    />
  );
}

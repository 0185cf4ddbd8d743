import type {AutopaySummary} from '../../../common/autopay';
import {Callout} from '../../components/cards/Callout';

interface AutopayCalloutProps {
  /** Data saved before the provider offered AutoPay has none. */
  autopay: AutopaySummary | null | undefined;
  /** What to say under a charge that is going ahead. */
  note: string;
  announce?: boolean;
  onPress?(): void;
}

/** What AutoPay will charge and when, or why it will not. Nothing while it is off. */
export function AutopayCallout({autopay, note, ...rest}: AutopayCalloutProps) {
  if (autopay?.state !== 'on') {
    return null;
  }
  const {next, message} = autopay;
  return next && !next.willCharge ? (
    <Callout tone="warning" title={message} message="Please pay this bill yourself." {...rest} />
  ) : (
    <Callout
      tone="info"
      icon="autorenew"
      title={message}
      message={next ? note : undefined}
      {...rest}
    />
  );
}

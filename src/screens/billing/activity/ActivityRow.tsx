import type {ReactNode} from 'react';
import type {ActivityEntry} from '#common/activity';
import {formatDate} from '#common/dates';
import {formatBalance, formatMoney, formatSignedMoney} from '#common/money';
import {describePayment, type Payment} from '#common/payments';
import {Badge, type BadgeProps} from '../../../components/basics/Badge';
import {Copy} from '../../../components/basics/Copy';
import {Icon} from '../../../components/basics/Icon';
import {Column} from '../../../components/basics/Layout';
import {Tappable} from '../../../components/basics/Tappable';
import {ItemLine, useFitsOneLine} from '../../../components/cards/ItemLine';
import {useNav} from '../../../navigation/routes';
import {usePalette} from '../../../theme/appearance';
import {isUnconfirmed} from '../payments/wording';
import {styles} from '../styles';

interface DatedLineProps {
  description: string;
  date: string;
  /** The figures at the right, as a screen reader says them. */
  spoken: string;
  children: ReactNode;
  open?(): void;
}

function DatedLine({description, date, spoken, children, open}: DatedLineProps) {
  const {muted} = usePalette();
  const fitsOneLine = useFitsOneLine();
  const day = formatDate(date);
  const content = (
    <ItemLine
      accessible={!open}
      style={styles.entry}
      aside={
        <Column gap="none" style={[styles.figures, fitsOneLine && styles.figuresAtEnd]}>
          {children}
        </Column>
      }
      mark={<Icon name="chevron-right" size={20} color={open ? muted : 'transparent'} />}>
      <Copy kind="strong">{description}</Copy>
      <Copy kind="small">{day}</Copy>
    </ItemLine>
  );
  return open ? (
    <Tappable label={[description, day, spoken].join('. ')} onPress={open}>
      {content}
    </Tappable>
  ) : (
    content
  );
}

export function ActivityRow({entry}: {entry: ActivityEntry}) {
  const navigation = useNav();
  const {description, date, amountCents, paymentId, statementId} = entry;
  const amount = formatSignedMoney(amountCents);
  const balance = `Balance ${formatBalance(entry.balanceCents)}`;
  const open =
    (paymentId && (() => navigation.navigate('Receipt', {paymentId}))) ||
    (statementId && (() => navigation.navigate('Statement', {statementId}))) ||
    undefined;
  return (
    <DatedLine description={description} date={date} spoken={`${amount}. ${balance}`} open={open}>
      <Copy kind="strong" ink={amountCents < 0 ? 'good' : 'heading'}>
        {amount}
      </Copy>
      <Copy kind="small">{balance}</Copy>
    </DatedLine>
  );
}

function badgeOf(payment: Payment): BadgeProps {
  if (payment.status === 'pending') {
    return {label: 'Processing', tone: 'info'};
  }
  return isUnconfirmed(payment)
    ? {label: 'Not confirmed', tone: 'warning'}
    : {label: 'Failed', tone: 'bad'};
}

/** A payment that has moved no money, so it has neither a sign nor a balance. */
export function AttemptRow({payment}: {payment: Payment}) {
  const navigation = useNav();
  const amount = formatMoney(payment.amountCents);
  const badge = badgeOf(payment);
  return (
    <DatedLine
      description={describePayment(payment.origin, payment.card)}
      date={payment.createdAt}
      spoken={`${amount}. ${badge.label}`}
      open={() => navigation.navigate('Receipt', {paymentId: payment.id})}>
      <Copy kind="strong" ink="muted">
        {amount}
      </Copy>
      <Badge {...badge} />
    </DatedLine>
  );
}

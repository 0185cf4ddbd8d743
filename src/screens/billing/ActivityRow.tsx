import type {ActivityEntry} from '../../../common/activity';
import {formatDate} from '../../../common/dates';
import {formatBalance, formatSignedMoney} from '../../../common/money';
import {Copy} from '../../components/basics/Copy';
import {Icon} from '../../components/basics/Icon';
import {Column, Line} from '../../components/basics/Layout';
import {Tappable} from '../../components/basics/Tappable';
import {useNav} from '../../navigation/routes';
import {usePalette} from '../../theme/appearance';
import {styles} from './styles';

export function ActivityRow({entry}: {entry: ActivityEntry}) {
  const navigation = useNav();
  const {muted} = usePalette();
  const {description, amountCents, paymentId, statementId} = entry;
  const date = formatDate(entry.date);
  const amount = formatSignedMoney(amountCents);
  const balance = `Balance ${formatBalance(entry.balanceCents)}`;
  const open =
    (paymentId && (() => navigation.navigate('Receipt', {paymentId}))) ||
    (statementId && (() => navigation.navigate('Statement', {statementId})));

  const content = (
    <Line gap="sm" accessible={!open} style={styles.entry}>
      <Column grow gap="none">
        <Copy kind="strong">{description.replace(' •••• ', '\u00a0••••\u00a0')}</Copy>
        <Copy kind="small">{date}</Copy>
      </Column>
      <Column gap="none" style={styles.figures}>
        <Copy kind="strong" ink={amountCents < 0 ? 'good' : 'heading'}>
          {amount}
        </Copy>
        <Copy kind="small">{balance}</Copy>
      </Column>
      <Icon name="chevron-right" size={20} color={open ? muted : 'transparent'} />
    </Line>
  );
  return open ? (
    <Tappable label={[description, date, amount, balance].join('. ')} onPress={open}>
      {content}
    </Tappable>
  ) : (
    content
  );
}

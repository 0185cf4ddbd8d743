import type {ActivityEntry} from '../../../common/activity';
import {formatDate} from '../../../common/dates';
import {formatBalance, formatSignedMoney} from '../../../common/money';
import {Copy} from '../../components/basics/Copy';
import {Icon} from '../../components/basics/Icon';
import {Column} from '../../components/basics/Layout';
import {Tappable} from '../../components/basics/Tappable';
import {ItemLine} from '../../components/cards/ItemLine';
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

  const figures = (
    <Column gap="none" style={styles.figures}>
      <Copy kind="strong" ink={amountCents < 0 ? 'good' : 'heading'}>
        {amount}
      </Copy>
      <Copy kind="small">{balance}</Copy>
    </Column>
  );
  const content = (
    <ItemLine
      accessible={!open}
      style={styles.entry}
      aside={figures}
      mark={<Icon name="chevron-right" size={20} color={open ? muted : 'transparent'} />}>
      <Copy kind="strong">{description}</Copy>
      <Copy kind="small">{date}</Copy>
    </ItemLine>
  );
  return open ? (
    <Tappable label={[description, date, amount, balance].join('. ')} onPress={open}>
      {content}
    </Tappable>
  ) : (
    content
  );
}

import {View} from 'react-native';
import {formatMoney} from '#common/money';
import {nameOfMonth, type YearItem, type YearMonth} from '#common/years';
import {Copy} from '../../../../components/basics/Copy';
import {Icon} from '../../../../components/basics/Icon';
import {Column, Line} from '../../../../components/basics/Layout';
import {Tappable} from '../../../../components/basics/Tappable';
import {Card} from '../../../../components/cards/Card';
import {ItemLine} from '../../../../components/cards/ItemLine';
import {Row, Rows} from '../../../../components/cards/Rows';
import {useNav} from '../../../../navigation/routes';
import {usePalette} from '../../../../theme/appearance';
import {useTextScale} from '../../../../theme/textSize';
import {useBillStyles} from '../styles';

const SERIES = [
  {name: 'Billed', look: 'billed', figure: 'billedCents'},
  {name: 'Paid', look: 'paid', figure: 'paidCents'},
] as const;

/** At the usual text size. They keep every month's bars on one scale. */
const MONTH_WIDTH = 36;
const DIGIT_WIDTH = 8.5;

interface Scale {
  mostCents: number;
  figureLength: number;
}

function Month({month, scale}: {month: YearMonth; scale: Scale}) {
  const navigation = useNav();
  const styles = useBillStyles();
  const {muted} = usePalette();
  const textScale = useTextScale();
  const open = ({statementId}: YearItem) =>
    navigation.navigate('Statement', {statementId: statementId!});
  const charges = month.items.filter(item => item.statementId || item.billedCents);
  const [mainBill] = charges
    .filter(item => item.statementId)
    .sort((a, b) => b.billedCents - a.billedCents);
  const spoken = [
    nameOfMonth(month),
    ...SERIES.map(({name, figure}) => `${name} ${formatMoney(month[figure])}`),
  ].join('. ');
  const bars = (
    <ItemLine
      style={styles.month}
      icon={
        <Copy kind="strong" style={{minWidth: MONTH_WIDTH * textScale}}>
          {nameOfMonth(month, 'MMM')}
        </Copy>
      }
      mark={<Icon name="chevron-right" size={20} color={mainBill ? muted : 'transparent'} />}>
      {SERIES.map(({look, figure}) => (
        <Line key={look} gap="xs">
          <View style={styles.barSpace}>
            {month[figure] > 0 && (
              <View
                style={[
                  styles.bar,
                  styles[look],
                  {width: `${(100 * month[figure]) / scale.mostCents}%`},
                ]}
              />
            )}
          </View>
          <Copy
            kind="small"
            style={[styles.barFigure, {minWidth: scale.figureLength * DIGIT_WIDTH * textScale}]}>
            {formatMoney(month[figure])}
          </Copy>
        </Line>
      ))}
    </ItemLine>
  );
  // One bill is the whole bar. Anything else needs spelling out.
  const listed = charges.length === 1 && mainBill ? [] : charges;
  return (
    <>
      {mainBill ? (
        <Tappable label={spoken} accessibilityHint="Opens its bill" onPress={() => open(mainBill)}>
          {bars}
        </Tappable>
      ) : (
        <View accessible role="img" aria-label={spoken}>
          {bars}
        </View>
      )}
      {listed.length > 0 && (
        <Column gap="none" style={styles.parts}>
          {listed.map((item, index) => {
            const label = item.invoiceNumber ? `Invoice ${item.invoiceNumber}` : item.description;
            const value = formatMoney(item.billedCents);
            return item.statementId ? (
              <Tappable key={index} label={`${label}. ${value}`} onPress={() => open(item)}>
                <Row ink="link" label={label} value={value} />
              </Tappable>
            ) : (
              <Row key={index} label={label} value={value} />
            );
          })}
        </Column>
      )}
    </>
  );
}

/** The bars lie on their sides, since twelve upright ones would each be too narrow to tap. */
export function MonthBars({months}: {months: YearMonth[]}) {
  const styles = useBillStyles();
  const hasItems = months.map(month => month.items.length > 0);
  const shown = months.slice(hasItems.indexOf(true), hasItems.lastIndexOf(true) + 1);
  const figures = shown.flatMap(month => SERIES.map(({figure}) => month[figure]));
  const scale = {
    mostCents: Math.max(...figures),
    figureLength: Math.max(...figures.map(cents => formatMoney(cents).length)),
  };
  return (
    <Card title="By month">
      <Line wrap aria-hidden style={styles.legend}>
        {SERIES.map(({name, look}) => (
          <Line key={name} gap="xs">
            <View style={[styles.bar, styles.swatch, styles[look]]} />
            <Copy kind="small">{name}</Copy>
          </Line>
        ))}
      </Line>
      <Rows>
        {shown.map(month => (
          <Month key={month.month} month={month} scale={scale} />
        ))}
      </Rows>
      <Copy kind="small">A bill counts in the month of its date, with any later correction.</Copy>
    </Card>
  );
}

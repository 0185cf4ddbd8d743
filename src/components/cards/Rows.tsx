import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useTextScale} from '../../theme/textSize';
import {Copy, type Ink} from '../basics/Copy';
import {Line} from '../basics/Layout';
import {useCardStyles} from './styles';

/** Puts a hairline between its children. */
export function Rows({children}: {children: ReactNode}) {
  const styles = useCardStyles();
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.hairline}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** With less room than this beside it, the value drops under its label. */
const NARROWEST_LABEL = 96;
/** A label of up to this many letters needs only its own width. */
const SHORT_LABEL = 10;

interface RowProps {
  label: string;
  value: string;
  note?: string;
  /** For the label and the note, where the muted ink would be too faint. */
  ink?: Ink;
}

export function Row({label, value, note, ink = 'muted'}: RowProps) {
  const styles = useCardStyles();
  const flexBasis = NARROWEST_LABEL * useTextScale();
  return (
    <View accessible style={styles.row}>
      <Line wrap gap="sm">
        <Copy ink={ink} style={[styles.rowLabel, label.length > SHORT_LABEL && {flexBasis}]}>
          {label}
        </Copy>
        <Copy kind="strong" style={styles.rowValue}>
          {value}
        </Copy>
      </Line>
      {note ? (
        <Copy kind="small" ink={ink}>
          {note}
        </Copy>
      ) : null}
    </View>
  );
}

export function TotalRow({label, value}: {label: string; value: string}) {
  const styles = useCardStyles();
  return (
    <Line wrap accessible style={styles.total}>
      <Copy kind="strong">{label}</Copy>
      <Copy kind="figure" ink="link">
        {value}
      </Copy>
    </Line>
  );
}

import {usePalette} from '../../theme/appearance';
import {Copy} from '../basics/Copy';
import {Icon} from '../basics/Icon';
import {Line} from '../basics/Layout';
import {Tappable} from '../basics/Tappable';
import {useFormStyles} from './styles';

interface PillsProps<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange(value: Value): void;
}

/** One choice from a few. */
export function Pills<Value>({label, options, value, onChange}: PillsProps<Value>) {
  const styles = useFormStyles();
  const {onFill} = usePalette();
  return (
    <Line role="radiogroup" aria-label={label} style={styles.pills}>
      {options.map(([option, name]) => (
        <Tappable
          key={name}
          role="radio"
          label={name}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.pill, option === value && styles.chosenPill]}>
          {option === value && <Icon name="check-bold" color={onFill} size={16} />}
          <Copy kind="strong" ink={option === value ? 'onFill' : 'heading'}>
            {name}
          </Copy>
        </Tappable>
      ))}
    </Line>
  );
}

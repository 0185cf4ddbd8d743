import {Copy} from '../basics/Copy';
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
  return (
    <Line gap="sm" role="radiogroup" aria-label={label} style={styles.pills}>
      {options.map(([option, name]) => (
        <Tappable
          key={name}
          role="radio"
          label={name}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.pill, option === value && styles.chosenPill]}>
          <Copy kind="strong" ink={option === value ? 'onFill' : 'heading'}>
            {name}
          </Copy>
        </Tappable>
      ))}
    </Line>
  );
}

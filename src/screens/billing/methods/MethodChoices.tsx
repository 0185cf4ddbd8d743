import type {PaymentMethod} from '#common/cards';
import {Icon} from '../../../components/basics/Icon';
import {Column} from '../../../components/basics/Layout';
import {Tappable} from '../../../components/basics/Tappable';
import {usePalette} from '../../../theme/appearance';
import {usePaymentStyles} from '../payments/styles';
import {describeMethod, MethodSummary, spokenMethodName} from './MethodSummary';

interface MethodChoicesProps {
  methods: PaymentMethod[];
  chosenId: string | undefined;
  onChoose(id: string): void;
}

export function MethodChoices({methods, chosenId, onChoose}: MethodChoicesProps) {
  const styles = usePaymentStyles();
  const {link} = usePalette();
  return (
    <Column role="radiogroup" aria-label="Pay with">
      {methods.map(method => {
        const chosen = method.id === chosenId;
        return (
          <Tappable
            key={method.id}
            role="radio"
            label={`${spokenMethodName(method)}. ${describeMethod(method)}`}
            aria-checked={chosen}
            disabled={method.expired}
            onPress={() => onChoose(method.id)}
            style={[styles.choice, chosen && styles.chosen]}>
            <MethodSummary
              method={method}
              trailing={<Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} color={link} />}
            />
          </Tappable>
        );
      })}
    </Column>
  );
}

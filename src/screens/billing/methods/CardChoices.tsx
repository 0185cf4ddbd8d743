import type {PaymentMethod} from '#common/cards';
import {Icon} from '../../../components/basics/Icon';
import {Column} from '../../../components/basics/Layout';
import {Tappable} from '../../../components/basics/Tappable';
import {usePalette} from '../../../theme/appearance';
import {usePaymentStyles} from '../payments/styles';
import {CardSummary, describeCard, spokenCardName} from './CardSummary';

interface CardChoicesProps {
  cards: PaymentMethod[];
  chosenId: string | undefined;
  onChoose(id: string): void;
}

export function CardChoices({cards, chosenId, onChoose}: CardChoicesProps) {
  const styles = usePaymentStyles();
  const {link} = usePalette();
  return (
    <Column role="radiogroup" aria-label="Pay with">
      {cards.map(card => {
        const chosen = card.id === chosenId;
        return (
          <Tappable
            key={card.id}
            role="radio"
            label={`${spokenCardName(card)}. ${describeCard(card)}`}
            aria-checked={chosen}
            disabled={card.expired}
            onPress={() => onChoose(card.id)}
            style={[styles.choice, chosen && styles.chosen]}>
            <CardSummary
              card={card}
              trailing={<Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} color={link} />}
            />
          </Tappable>
        );
      })}
    </Column>
  );
}

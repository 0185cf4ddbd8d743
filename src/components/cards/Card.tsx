import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Gradient} from '../../device/Gradient';
import {usePalette} from '../../theme/appearance';
import type {GradientName} from '../../theme/tokens';
import {Heading} from '../basics/Copy';
import {useCardStyles} from './styles';

interface CardProps {
  title?: string;
  gradient?: GradientName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({title, gradient, style, children}: CardProps) {
  const styles = useCardStyles();
  const {gradients} = usePalette();
  const content = (
    <>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </>
  );
  return gradient ? (
    <Gradient colors={gradients[gradient]} style={[styles.gradient, style]}>
      {content}
    </Gradient>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

/** Fields need more air between them than lines of text do. */
export function FormCard({children}: {children: ReactNode}) {
  return <Card style={useCardStyles().form}>{children}</Card>;
}

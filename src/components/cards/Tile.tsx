import type {ReactNode} from 'react';
import {View} from 'react-native';
import {usePalette} from '../../theme/appearance';
import type {Fill, GradientName} from '../../theme/tokens';
import {Copy} from '../basics/Copy';
import {Icon, type IconName} from '../basics/Icon';
import {IconSquare} from '../basics/IconSquare';
import {Column, Line} from '../basics/Layout';
import {Tappable} from '../basics/Tappable';
import {Card} from './Card';
import {useCardStyles} from './styles';

interface TileProps {
  title: string;
  summary: string;
  icon: IconName;
  fill: Fill;
  gradient: GradientName;
  onPress(): void;
  children?: ReactNode;
}

export function Tile({title, summary, icon, fill, gradient, onPress, children}: TileProps) {
  const styles = useCardStyles();
  return (
    <Tappable label={`${title}. ${summary}`} onPress={() => onPress()} style={styles.tile}>
      <Card gradient={gradient} style={styles.tileFace}>
        <Line>
          <IconSquare icon={icon} fill={fill} />
          <Column grow gap="none">
            <Copy kind="heading">{title}</Copy>
            <Copy kind="small" ink="heading">
              {summary}
            </Copy>
          </Column>
          <Icon name="chevron-right" color={usePalette().heading} />
        </Line>
        {children}
      </Card>
    </Tappable>
  );
}

/** One column on a phone, and two from a width of 600. */
export function Tiles({children}: {children: ReactNode}) {
  return <View style={useCardStyles().tiles}>{children}</View>;
}

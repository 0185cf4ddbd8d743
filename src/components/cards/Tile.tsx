import type {ReactNode} from 'react';
import {View} from 'react-native';
import {usePalette} from '../../theme/appearance';
import {useRoomForText} from '../../theme/textSize';
import type {Fill, GradientName} from '../../theme/tokens';
import {Copy} from '../basics/Copy';
import {Icon, type IconName} from '../basics/Icon';
import {IconSquare} from '../basics/IconSquare';
import {Tappable} from '../basics/Tappable';
import {Card} from './Card';
import {ItemLine} from './ItemLine';
import {useCardStyles} from './styles';

const ROOM_FOR_TWO = 600;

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
  const isPaired = useRoomForText() >= ROOM_FOR_TWO;
  return (
    <Tappable
      label={`${title}. ${summary}`}
      onPress={() => onPress()}
      style={[styles.tile, isPaired && styles.pairedTile]}>
      <Card gradient={gradient} style={styles.tileFace}>
        <ItemLine
          icon={<IconSquare icon={icon} fill={fill} />}
          mark={<Icon name="chevron-right" color={usePalette().heading} />}>
          <Copy kind="heading">{title}</Copy>
          <Copy kind="small" ink="heading">
            {summary}
          </Copy>
        </ItemLine>
        {children}
      </Card>
    </Tappable>
  );
}

/** One column on a phone, and two where there is room. */
export function Tiles({children}: {children: ReactNode}) {
  return <View style={useCardStyles().tiles}>{children}</View>;
}

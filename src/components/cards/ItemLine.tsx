import type {ReactNode} from 'react';
import type {ViewProps} from 'react-native';
import {useRoomForText} from '../../theme/textSize';
import {Column, Line} from '../basics/Layout';
import {useCardStyles} from './styles';

const ROOM_FOR_ONE_LINE = 270;
const ROOM_BESIDE_MARK = 180;

export const useFitsOneLine = () => useRoomForText() >= ROOM_FOR_ONE_LINE;

interface ItemLineProps extends ViewProps {
  icon?: ReactNode;
  /** A badge or a figure. */
  aside?: ReactNode;
  /** A chevron, a radio mark or a switch. */
  mark?: ReactNode;
}

/** Words between an icon and what follows them. Large text gets the whole width to itself. */
export function ItemLine({icon, aside, mark, children, ...view}: ItemLineProps) {
  const styles = useCardStyles();
  const hasOnlyMark = !icon && !aside;
  if (useRoomForText() >= (hasOnlyMark ? ROOM_BESIDE_MARK : ROOM_FOR_ONE_LINE)) {
    return (
      <Line {...view}>
        {icon}
        <Column grow gap="none">
          {children}
        </Column>
        {aside}
        {mark}
      </Line>
    );
  }
  if (hasOnlyMark) {
    return (
      <Line wrap gap="xs" {...view} style={[styles.markAtEnd, view.style]}>
        <Column gap="none" style={styles.rowLabel}>
          {children}
        </Column>
        {mark}
      </Line>
    );
  }
  const rest = (
    <Line wrap>
      {icon}
      {aside}
      {mark}
    </Line>
  );
  return (
    <Column gap="xs" {...view}>
      {icon ? rest : null}
      <Column gap="none">{children}</Column>
      {icon ? null : rest}
    </Column>
  );
}

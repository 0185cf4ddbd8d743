import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

export type IconName = MaterialDesignIconsIconName;

/** Always decoration: the control or text beside it carries the label. */
export function Icon({name, color, size = 24}: {name: IconName; color: string; size?: number}) {
  // Its place is held, so that nothing moves when a browser has the font.
  const square = {width: size, lineHeight: size};
  return <MaterialDesignIcons name={name} color={color} size={size} style={square} aria-hidden />;
}

import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

export type IconName = MaterialDesignIconsIconName;

/** Always decoration: the control or text beside it carries the label. */
export function Icon({name, color, size = 24}: {name: IconName; color: string; size?: number}) {
  return <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />;
}

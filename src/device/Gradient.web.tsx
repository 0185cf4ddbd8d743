import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from './Gradient';

export function Gradient({colors, locations, style, children}: GradientProps) {
  const stops = colors.map(
    (color, index) => `${color} ${locations ? `${(locations[index] ?? 1) * 100}%` : ''}`,
  );
  const paint = {backgroundImage: `linear-gradient(135deg, ${stops.join(', ')})`} as ViewStyle;
  return <View style={[style, paint]}>{children}</View>;
}

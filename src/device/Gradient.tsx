import type {ViewProps} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

export interface GradientProps extends Pick<ViewProps, 'style' | 'children'> {
  colors: string[];
  /** Where each colour sits, from 0 to 1. */
  locations?: number[];
}

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

export function Gradient(props: GradientProps) {
  return <LinearGradient start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}

import {StyleSheet, View, type ViewProps} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

export interface GradientProps extends Pick<ViewProps, 'style' | 'children'> {
  colors: string[];
  /** Where each colour sits, from 0 to 1. */
  locations?: number[];
}

const DIAGONAL = {start: {x: 0, y: 0}, end: {x: 1, y: 1}};

/** The library's view is only a backdrop, since on iOS padding on it clips what it holds. */
export function Gradient({style, children, ...paint}: GradientProps) {
  return (
    <View style={[style, styles.withinCorners]}>
      <LinearGradient {...DIAGONAL} {...paint} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({withinCorners: {overflow: 'hidden'}});

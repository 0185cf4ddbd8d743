import {lazy, Suspense} from 'react';
import {View} from 'react-native';

// Paper and the animation code that it needs would otherwise load before the balance.
const Wheel = lazy(() => import('./Wheel'));

interface SpinnerProps {
  size: number;
  color?: string;
  /** Without one, a screen reader passes over it. */
  label?: string;
}

export function Spinner({size, color, label}: SpinnerProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      style={{width: size, height: size}}>
      <Suspense>
        <Wheel size={size} color={color} aria-hidden />
      </Suspense>
    </View>
  );
}

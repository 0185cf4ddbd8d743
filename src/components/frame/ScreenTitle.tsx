import {type ComponentRef, useLayoutEffect, useRef} from 'react';
import {Platform, View} from 'react-native';
import {Copy} from '../basics/Copy';
import {useScreenPlace} from '../basics/screenPlace';
import {useFrameStyles} from './styles';

/** In a browser it takes focus as its screen opens, since the control that had it is now hidden. */
export function ScreenTitle({title, centered}: {title: string; centered?: boolean}) {
  const holder = useRef<ComponentRef<typeof View>>(null);
  const {isCurrent} = useScreenPlace();
  // Runs before a field further down takes focus for itself, so that the field wins.
  useLayoutEffect(() => {
    if (isCurrent && Platform.OS === 'web') {
      holder.current?.focus();
    }
  }, [isCurrent]);
  return (
    <View
      ref={holder}
      accessible
      role="heading"
      aria-level={1}
      tabIndex={Platform.OS === 'web' ? -1 : undefined}
      style={useFrameStyles().title}>
      <Copy kind="title" ink="onFill" centered={centered}>
        {title}
      </Copy>
    </View>
  );
}

import {
  type ComponentRef,
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {KeyboardAvoidingView, Platform, ScrollView, type ScrollViewProps} from 'react-native';
import {useFrameStyles} from './styles';

/** A browser's arrow keys scroll only what can take focus. */
export const KEYBOARD_SCROLLABLE = Platform.OS === 'web' ? ({tabIndex: 0} as const) : {};

type Scroller = ComponentRef<typeof ScrollView>;

const NearestScroller = createContext<RefObject<Scroller | null> | null>(null);

/** For a screen that swaps its content in place, whose new top could be out of sight. */
export function useScrollToTopOn(change: unknown): void {
  const scroller = useContext(NearestScroller);
  useEffect(() => {
    scroller?.current?.scrollTo({y: 0, animated: false});
  }, [change, scroller]);
}

/** iOS insets scroll views and web pages itself. Android draws edge to edge, and resizes nothing. */
export function AboveKeyboard({children}: {children: ReactNode}) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={useFrameStyles().fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A scroll view whose fields stay above the keyboard. */
export function FormScroll(props: ScrollViewProps) {
  const scroller = useRef<Scroller>(null);
  return (
    <AboveKeyboard>
      <NearestScroller value={scroller}>
        <ScrollView
          ref={scroller}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          {...KEYBOARD_SCROLLABLE}
          {...props}
        />
      </NearestScroller>
    </AboveKeyboard>
  );
}

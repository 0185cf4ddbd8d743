import {KeyboardAvoidingView, Platform, ScrollView, type ScrollViewProps} from 'react-native';
import {useFrameStyles} from './styles';

/** A scroll view whose fields stay above the keyboard. */
export function FormScroll(props: ScrollViewProps) {
  const styles = useFrameStyles();
  // iOS insets the scroll view itself. Android draws edge to edge, so it no longer resizes.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.fill}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        {...props}
      />
    </KeyboardAvoidingView>
  );
}

import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {type ButtonProps, ButtonRow} from '../basics/Button';
import {Heading} from '../basics/Copy';
import {KEYBOARD_SCROLLABLE} from './FormScroll';
import {Overlay} from './Overlay';
import {useFrameStyles} from './styles';

interface ConfirmSheetProps {
  title: string;
  confirm: ButtonProps;
  onCancel(): void;
  children: ReactNode;
}

/** Shown while mounted. It cannot be dismissed while its action is under way. */
export function ConfirmSheet({title, confirm, onCancel, children}: ConfirmSheetProps) {
  const styles = useFrameStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const dismiss = () => confirm.busy || onCancel();
  return (
    <Overlay label={title} onClose={dismiss}>
      <View style={styles.sheetPlace} pointerEvents="box-none">
        <View style={[styles.sheet, {paddingBottom}]} onAccessibilityEscape={dismiss}>
          <ScrollView {...KEYBOARD_SCROLLABLE} contentContainerStyle={styles.sheetContent}>
            <Heading kind="figure">{title}</Heading>
            {children}
          </ScrollView>
          <View style={styles.sheetButtons}>
            <ButtonRow
              buttons={[
                {look: 'outline', label: 'Cancel', disabled: confirm.busy, onPress: onCancel},
                confirm,
              ]}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, type ButtonProps} from '../basics/Button';
import {Heading} from '../basics/Copy';
import {Line} from '../basics/Layout';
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
  return (
    <Overlay label={title} onClose={() => confirm.busy || onCancel()}>
      <View style={styles.sheetPlace} pointerEvents="box-none">
        <View
          style={[styles.sheet, {paddingBottom}]}
          onAccessibilityEscape={() => confirm.busy || onCancel()}>
          <ScrollView contentContainerStyle={styles.sheetContent}>
            <Heading kind="figure">{title}</Heading>
            {children}
            <Line wrap>
              <Button
                look="outline"
                label="Cancel"
                disabled={confirm.busy}
                onPress={onCancel}
                style={styles.sheetButton}
              />
              <Button style={styles.sheetButton} {...confirm} />
            </Line>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

import type {ReactNode} from 'react';
import {Modal, Pressable} from 'react-native';
import {useReducedMotion} from '../../theme/useReducedMotion';
import {useFrameStyles} from './styles';

interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A modal over a scrim. It holds focus while mounted, and closes on Back or Escape. */
export function Overlay({label, onClose, children}: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}>
      {/* Each overlay has its own labelled way to close, so the scrim is for pointers only. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={useFrameStyles().scrim}
      />
      {children}
    </Modal>
  );
}

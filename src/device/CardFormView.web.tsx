import {useCallback, useEffect, useRef} from 'react';
import {EmptyView} from '../components/states/StateViews';
import type {CardFormViewProps} from './CardFormView';

/** The form navigates its top window when done, so in a browser it gets a window of its own. */
export function CardFormView({url}: CardFormViewProps) {
  const popup = useRef<Window | null>(null);
  const open = useCallback(() => {
    popup.current = window.open(url, 'card-form', 'popup,width=440,height=720');
  }, [url]);

  useEffect(() => {
    open();
    return () => popup.current?.close();
  }, [open]);

  return (
    <EmptyView
      icon="lock-outline"
      title="Enter your card in the secure window"
      message="This screen moves on by itself once the card is in. If no window opened, open it here."
      action={{label: 'Open the card form', onPress: open}}
    />
  );
}

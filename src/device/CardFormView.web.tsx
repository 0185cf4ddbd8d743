import {useCallback, useEffect, useRef} from 'react';
import type {CardFormViewProps} from './CardFormView';

/** The form navigates its top window when done, so in a browser it gets a window of its own. */
export function CardFormView({url, renderElsewhere}: CardFormViewProps) {
  const popup = useRef<Window | null>(null);
  const open = useCallback(() => {
    popup.current = window.open(url, 'card-form', 'popup,width=440,height=720');
  }, [url]);

  useEffect(() => {
    open();
    return () => popup.current?.close();
  }, [open]);

  return renderElsewhere(open);
}

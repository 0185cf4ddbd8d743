import type {TextProps} from 'react-native';
import {Copy} from '../basics/Copy';
import {useAnnouncement} from '../basics/useAnnouncement';

/** What is wrong with the control above it, or nothing. */
export function FieldError({message, ...text}: TextProps & {message: string | undefined}) {
  useAnnouncement(message);
  return message ? (
    <Copy kind="small" ink="bad" {...text}>
      {message}
    </Copy>
  ) : null;
}

import type {TextProps} from 'react-native';
import {Text} from 'react-native-paper';
import {usePalette} from '../../theme/appearance';
import {type Palette, typeScale} from '../../theme/tokens';

export type Ink = {
  [Name in keyof Palette]: Palette[Name] extends string ? Name : never;
}[keyof Palette];
type Kind = keyof typeof typeScale;

const DEFAULT_INKS: Partial<Record<Kind, Ink>> = {body: 'body', small: 'muted', label: 'muted'};
// Already large, so they grow less with the system's text size.
const DISPLAY_KINDS: Kind[] = ['hero', 'title'];

interface CopyProps extends TextProps {
  kind?: Kind;
  ink?: Ink;
  centered?: boolean;
}

/** All text in the app, in one of the type scale's kinds. */
export function Copy({kind = 'body', ink, centered, style, children, ...rest}: CopyProps) {
  const color = usePalette()[ink ?? DEFAULT_INKS[kind] ?? 'heading'];
  const alignment = centered && {textAlign: 'center' as const};
  return (
    <Text
      maxFontSizeMultiplier={DISPLAY_KINDS.includes(kind) ? 1.4 : undefined}
      style={[typeScale[kind], {color}, alignment, style]}
      {...rest}>
      {children}
    </Text>
  );
}

export function Heading(props: CopyProps) {
  return <Copy kind="heading" role="heading" aria-level={2} {...props} />;
}

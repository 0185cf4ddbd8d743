import {Children} from 'react';
import {Text, type TextProps} from 'react-native';
import {usePalette} from '../../theme/appearance';
import {enlarge, useTextGrowth} from '../../theme/textSize';
import {DISPLAY_TEXT_LIMIT, type Palette, typeScale} from '../../theme/tokens';
import {keepTogether} from './keepTogether';
import {useBasicStyles} from './styles';

export type Ink = {
  [Name in keyof Palette]: Palette[Name] extends string ? Name : never;
}[keyof Palette];
type Kind = keyof typeof typeScale;

const DEFAULT_INKS: Partial<Record<Kind, Ink>> = {body: 'body', small: 'muted', label: 'muted'};
const DISPLAY_KINDS: Kind[] = ['hero', 'title'];

interface CopyProps extends TextProps {
  kind?: Kind;
  ink?: Ink;
  centered?: boolean;
}

/** All text in the app, in one of the type scale's kinds. */
export function Copy(props: CopyProps) {
  const {kind = 'body', ink, centered, maxFontSizeMultiplier, style, children, ...rest} = props;
  const color = usePalette()[ink ?? DEFAULT_INKS[kind] ?? 'heading'];
  const {growth, limit} = useTextGrowth(
    DISPLAY_KINDS.includes(kind) ? DISPLAY_TEXT_LIMIT : (maxFontSizeMultiplier ?? undefined),
  );
  const styles = useBasicStyles();
  const alignment = centered && {textAlign: 'center' as const};
  return (
    <Text
      maxFontSizeMultiplier={limit}
      style={[enlarge(typeScale[kind], growth), styles.copy, {color}, alignment, style]}
      {...rest}>
      {Children.map(children, child => (typeof child === 'string' ? keepTogether(child) : child))}
    </Text>
  );
}

export function Heading(props: CopyProps) {
  return <Copy kind="heading" role="heading" aria-level={2} {...props} />;
}

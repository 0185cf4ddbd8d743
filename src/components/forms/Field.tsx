import {useId, useState} from 'react';
import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';
import {TextInput, type TextInputProps} from 'react-native';
import {usePalette} from '../../theme/appearance';
import {useTextGrowth} from '../../theme/textSize';
import {DISPLAY_TEXT_LIMIT, typeScale} from '../../theme/tokens';
import {IconButton} from '../basics/Button';
import {Copy} from '../basics/Copy';
import {Icon, type IconName} from '../basics/Icon';
import {Column, Line} from '../basics/Layout';
import {FieldError} from './FieldError';
import {useFormStyles} from './styles';

interface FieldProps<Values extends FieldValues, Parsed> extends TextInputProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  icon?: IconName;
  /** `glass` sits on the welcome gradient; `large` is for an amount. */
  look?: 'plain' | 'glass' | 'large';
  /** Hides the text behind an eye button. */
  secret?: boolean;
}

export function Field<Values extends FieldValues, Parsed>(props: FieldProps<Values, Parsed>) {
  const {control, name, label, hint, icon, look = 'plain', secret, ...input} = props;
  const {field, fieldState} = useController({control, name});
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const styles = useFormStyles();
  const palette = usePalette();
  const error = fieldState.error?.message;
  const noteId = useId();
  const large = look === 'large';
  const {growth, limit} = useTextGrowth(large ? DISPLAY_TEXT_LIMIT : undefined);
  const fontSize = typeScale[large ? 'title' : 'body'].fontSize * growth;
  // A browser has no accessibility hint, and a phone has neither of these.
  const browserHint = {
    'aria-invalid': Boolean(error),
    'aria-describedby': error || hint ? noteId : undefined,
  };

  const glass = look === 'glass';
  const color = glass ? palette.onFill : palette.heading;
  const ink = glass ? 'onFill' : 'muted';
  const boxLook = glass
    ? [styles.glass, focused && styles.glassFocused]
    : [focused && styles.focused, error !== undefined && styles.invalid];
  return (
    <Column gap="xs">
      <Copy kind="label" ink={ink} aria-hidden>
        {label}
      </Copy>
      <Line gap="sm" style={[styles.box, boxLook]}>
        {icon && <Icon name={icon} color={color} size={22} />}
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...browserHint}
          maxFontSizeMultiplier={limit}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            field.onBlur();
          }}
          secureTextEntry={secret && !revealed}
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={palette[ink]}
          style={[
            styles.input,
            large && styles.large,
            input.multiline && styles.multiline,
            {color, fontSize},
          ]}
          {...input}
        />
        {secret && (
          <IconButton
            label={revealed ? 'Hide password' : 'Show password'}
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color={color}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </Line>
      <FieldError id={noteId} message={error} style={glass && styles.glassError} />
      {hint && !error ? (
        <Copy id={noteId} kind="small" ink={ink}>
          {hint}
        </Copy>
      ) : null}
    </Column>
  );
}

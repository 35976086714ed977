import { TYPE_SCALE } from '@stuti/tokens';
import { clsx } from 'clsx';
import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { useScriptFont } from '@/theme/useScriptFont';
import { FieldFrame } from './FieldFrame';
import { useRevealField } from './keyboard/useRevealField';
import { Text } from './Text';

const MONOSPACE_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  isMonospace?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, hint, trailing, isMonospace, numberOfLines = 3, ...inputProps } = props;
  const { colors, isDark } = useTheme();
  const { fontFamily, script } = useScriptFont(props.value || props.placeholder || '', 'sans');
  const [isFocused, setIsFocused] = useState(false);
  const messageId = useId();
  useRevealField(isFocused);

  return (
    <FieldFrame
      isFocused={isFocused}
      error={error}
      hint={hint}
      messageId={messageId}
      trailing={trailing}
    >
      <Text variant="caption" color={error ? 'error' : 'muted'} className="px-3.5 pt-2">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        // Phones ignore `aria-describedby`.
        accessibilityHint={error || hint}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        className={clsx(
          // A line height would misalign the text of an input on iOS.
          'w-full px-3.5 pb-2 text-[1rem] text-ink web:leading-relaxed',
          // Overrides the low-contrast grey that Tailwind's reset gives an empty input.
          'web:placeholder-shown:text-ink',
          // A single line extends over its label, so the whole field takes the touch.
          props.multiline ? 'pt-0 web:[field-sizing:content]' : '-mt-6 min-h-14 pt-6',
          props.className,
        )}
        style={[
          { fontFamily: isMonospace && script === 'latin' ? MONOSPACE_FAMILY : fontFamily },
          // On phones `numberOfLines` is a maximum, so the initial height is set here.
          props.multiline && { minHeight: numberOfLines * TYPE_SCALE.reading.lineHeight },
          props.style,
        ]}
      />
    </FieldFrame>
  );
}

import { TYPE_SCALE } from '@stuti/tokens';
import { clsx } from 'clsx';
import { useId, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, Pressable, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { useScriptFont } from '@/theme/useScriptFont';
import { FieldFrame } from './FieldFrame';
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
  const {
    label,
    error,
    hint,
    trailing,
    isMonospace,
    ref,
    numberOfLines = 3,
    ...inputProps
  } = props;
  const { colors, isDark } = useTheme();
  const { fontFamily, script } = useScriptFont(props.value || props.placeholder || '', 'sans');
  const [isFocused, setIsFocused] = useState(false);
  const messageId = useId();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  return (
    <FieldFrame
      isFocused={isFocused}
      error={error}
      hint={hint}
      messageId={messageId}
      trailing={trailing}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        className="px-3.5 pt-2 web:cursor-text"
      >
        <Text variant="caption" color={error ? 'error' : 'muted'}>
          {label}
        </Text>
      </Pressable>
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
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
          'w-full px-3.5 pb-2 pt-0 text-ink',
          script === 'latin' ? 'text-body' : 'text-body-indic',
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

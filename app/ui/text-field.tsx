import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { AUTO_GROW_STYLE } from './auto-grow-style';
import { FieldMessage, type FieldMessageProps } from './field-message';
import { Text } from './text';
import { createThemedStyles, useTheme } from './theme';
import { radii, spacing, typography } from './tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldMessageProps {
  label: string;
  /** Rendered inside the field, after the input. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="callout" weight="600">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          inputProps.readOnly && styles.readOnly,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  readOnly: { borderColor: colors.separator, backgroundColor: 'transparent' },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top', ...AUTO_GROW_STYLE },
}));

import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing, typography, useTheme } from '../../../ui';

/** A borderless input for use inside the composer's pill. */
export function ComposerInput({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      keyboardAppearance={scheme}
      cursorColor={colors.accent}
      placeholderTextColor={colors.secondaryText}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: spacing.lg,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

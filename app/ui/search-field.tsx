import type { ReactNode, Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { createThemedStyles, useTheme } from './theme';
import { MIN_TOUCH_SIZE, radii, spacing, typography } from './tokens';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessibility label, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={[styles.frame, style]}>
      <Icon name="search" size={18} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          iconSize={18}
          color="secondaryText"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

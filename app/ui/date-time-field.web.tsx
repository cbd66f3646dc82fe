import type { ReactNode } from 'react';
import type { DateTimeFieldProps } from './date-time-value';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radii, spacing, typography } from './tokens';

/** The font stack of react-native-web's `Text`, which a DOM input does not inherit. */
const FONT_FAMILY = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif';

export function DateTimeField(props: DateTimeFieldProps): ReactNode {
  const { label, mode, value, onChange, isDisabled } = props;
  const { colors, scheme } = useTheme();
  return (
    <input
      aria-label={label}
      type={mode}
      value={value}
      required
      disabled={isDisabled}
      onChange={({ target }) => {
        // The value is empty while one of the input's segments is incomplete.
        if (target.value !== '') onChange(target.value);
      }}
      style={{
        minHeight: MIN_TOUCH_SIZE,
        padding: `0 ${spacing.sm}px`,
        border: 'none',
        borderRadius: radii.control,
        backgroundColor: colors.fill,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: FONT_FAMILY,
        fontSize: typography.callout.fontSize,
      }}
    />
  );
}

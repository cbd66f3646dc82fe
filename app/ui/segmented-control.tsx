import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from './tokens';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="callout"
              weight="600"
              color={isSelected ? 'accent' : 'secondaryText'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.fill },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderColor: colors.fill,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.background },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the trailing edge. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Colors the title and icon of a row that performs an action. */
  color?: 'accent' | 'danger';
  /** When defined, the row is a radio option, with a check mark while selected. */
  isSelected?: boolean;
  /** Defaults to true for a pressable row that is neither an action nor an option. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color,
  isSelected,
  hasChevron = color === undefined && isSelected === undefined,
  isDisabled,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color ?? 'secondaryText'} />}
      <View style={styles.summary}>
        <View style={styles.labels}>
          <Text color={color}>{title}</Text>
          {subtitle !== undefined && (
            <Text variant="callout" color="secondaryText">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="secondaryText" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {isSelected && <Icon name="checkmark" color="accent" />}
      {onPress && hasChevron && <Icon name="chevron-forward" size={16} color="secondaryText" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // A value that does not fit beside the title wraps below it.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
  labels: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
  selected: { backgroundColor: colors.accentSoft },
}));

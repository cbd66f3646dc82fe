import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, MIN_TOUCH_SIZE, spacing, Text, Touchable, type Action } from '../../../ui';

export function DisclosureButton({
  label,
  isExpanded,
  onPress,
}: Action & { isExpanded: boolean }): ReactNode {
  return (
    <Touchable aria-expanded={isExpanded} style={styles.button} onPress={onPress}>
      <Text variant="callout" weight="500" color="secondaryText">
        {label}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});

import { formatAddress } from '@inbox/core/rules/contact-names';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionMenu,
  Icon,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
  Text,
  Touchable,
} from '../../../ui';

interface AddressPickerProps extends PropsWithChildren {
  label: 'To' | 'From';
  value: string;
  options: string[];
  onChange: (address: string) => void;
}

/** Shows a number or address above `children`, and offers a choice if `options` holds any other. */
export function AddressPicker({
  label,
  value,
  options,
  onChange,
  children,
}: AddressPickerProps): ReactNode {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const addresses = [...new Set([...options, value])];
  const summary = (
    <View style={styles.summary}>
      <Text
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label} <Text variant="caption">{formatAddress(value)}</Text>
      </Text>
      {children}
    </View>
  );
  if (addresses.length === 1) return summary;
  return (
    <>
      <Touchable style={styles.button} onPress={() => setIsMenuVisible(true)}>
        {summary}
        <Icon name="chevron-down" size={12} color="secondaryText" />
      </Touchable>
      <ActionMenu
        title={`Send ${label.toLowerCase()}`}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={addresses.map((address) => ({
          label: formatAddress(address),
          isSelected: address === value,
          onPress: () => onChange(address),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, paddingVertical: spacing.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
  },
});

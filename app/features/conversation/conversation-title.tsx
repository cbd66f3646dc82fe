import { formatAddress, getContactName, isWithheldCaller } from '@inbox/core/rules/contact-names';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../navigation/use-is-compact-layout';
import { Avatar, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing, Text, Touchable } from '../../ui';
import type { Customer } from './addressing';

interface ConversationTitleProps {
  customer: Customer;
  /** The number that the call button dials. */
  phone: string | undefined;
  onPress: () => void;
}

export function ConversationTitle({ customer, phone, onPress }: ConversationTitleProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const address = phone ?? customer.emails[0] ?? customer.phones[0];
  // A truncated name is still recognizable, but a truncated number is not.
  const maxHeadingScale = isCompact && customer.name === null ? 1 : MAX_BAR_FONT_SCALE;
  const content = (
    <>
      {customer.name !== null && !isCompact && <Avatar name={customer.name} size={34} />}
      <View style={styles.labels}>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={maxHeadingScale}
        >
          {getContactName(customer)}
        </Text>
        {customer.name !== null && address !== undefined && (
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {formatAddress(address)}
          </Text>
        )}
      </View>
    </>
  );
  if (isWithheldCaller(customer)) return <View style={styles.title}>{content}</View>;
  return (
    <Touchable accessibilityHint="Opens the contact" style={styles.title} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  labels: { flexShrink: 1 },
});

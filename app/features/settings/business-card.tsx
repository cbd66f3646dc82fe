import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../data';
import { Avatar, copyText, Icon, IconButton, ListRow, ListSection, spacing, Text } from '../../ui';
import { shareBusiness } from './share-business';

export function BusinessCard(): ReactNode {
  const business = useBusiness();
  const { workspace, number, address } = business;
  const displayNumber = formatPhoneNumber(number);
  const copyableRows = [
    { icon: 'call-outline', text: displayNumber, confirmation: 'Number copied' },
    { icon: 'mail-outline', text: address, confirmation: 'Address copied' },
  ] as const;
  return (
    <ListSection>
      <View style={styles.header}>
        <Avatar name={workspace.name} />
        <Text variant="headline" numberOfLines={3} style={styles.name}>
          {workspace.name}
        </Text>
        <IconButton
          icon="share-outline"
          label="Share number and address"
          onPress={() => shareBusiness(business)}
        />
      </View>
      {copyableRows.map(({ icon, text, confirmation }) => (
        <ListRow
          key={icon}
          icon={icon}
          title={text}
          accessibilityLabel={`Copy ${text}`}
          hasChevron={false}
          trailing={<Icon name="copy-outline" size={20} color="accent" />}
          onPress={() => copyText(text, confirmation)}
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingEnd: spacing.xs,
  },
  name: { flex: 1 },
});

import type { Item } from '@inbox/core/models/item';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, spacing, Text } from '../../../ui';

const MAX_LISTED_ADDRESS_COUNT = 6;

function AddressLine({ label, addresses }: { label: string; addresses: string[] }): ReactNode {
  if (addresses.length === 0) return null;
  const hiddenCount = addresses.length - MAX_LISTED_ADDRESS_COUNT;
  return (
    <Text variant="caption" color="secondaryText">
      {label}: {addresses.slice(0, MAX_LISTED_ADDRESS_COUNT).join(', ')}
      {hiddenCount > 0 && ` and ${hiddenCount} more`}
    </Text>
  );
}

export function EmailHeader({ item }: { item: Item }): ReactNode {
  const { email, fromAddr, toAddr } = item;
  const subject = item.subject?.trim() ?? '';
  // The address is always shown, because the sender chooses the name freely.
  const senderName = item.direction === 'in' ? email?.fromName : null;
  const sender = senderName ? `${senderName} <${fromAddr}>` : fromAddr;
  const replyTo = email?.replyTo && email.replyTo !== fromAddr ? [email.replyTo] : [];
  return (
    <View>
      <View style={styles.subjectRow}>
        <Icon name="mail-outline" size={18} color="secondaryText" style={styles.icon} />
        <Text variant="headline" numberOfLines={4} style={styles.subject}>
          {subject || '(No subject)'}
        </Text>
      </View>
      <AddressLine label="From" addresses={[sender]} />
      <AddressLine label="To" addresses={email?.to.length ? email.to : [toAddr]} />
      <AddressLine label="Cc" addresses={email?.cc ?? []} />
      <AddressLine label="Replies go to" addresses={replyTo} />
    </View>
  );
}

const styles = StyleSheet.create({
  subjectRow: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs },
  icon: { paddingTop: 2 },
  subject: { flex: 1 },
});

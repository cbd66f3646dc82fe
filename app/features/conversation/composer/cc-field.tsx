import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, spacing, Text } from '../../../ui';

interface CcFieldProps {
  addresses: string[];
  onChange: (addresses: string[]) => void;
}

export function CcField({ addresses, onChange }: CcFieldProps): ReactNode {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.row}>
      <Text variant="caption" color="secondaryText">
        {addresses.length > 1 ? `Cc (${addresses.length})` : 'Cc'}
      </Text>
      {addresses.map((address) => (
        <Chip
          key={address}
          label={address}
          icon="close"
          accessibilityLabel={`Remove ${address} from Cc`}
          onPress={() => onChange(addresses.filter((other) => other !== address))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center', gap: spacing.sm } });

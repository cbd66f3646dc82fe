import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Text } from '../../ui';

export function EntryHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm, marginBottom: spacing.sm } });

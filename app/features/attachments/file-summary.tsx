import type { Attachment } from '@inbox/core/models/item';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, Icon, radii, spacing, Text } from '../../ui';
import { formatFileSize } from './format-file-size';

interface FileSummaryProps {
  file: Attachment;
  trailing?: ReactNode;
}

export function FileSummary({ file, trailing }: FileSummaryProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon name="document-text-outline" size={24} color="secondaryText" />
      <View style={styles.labels}>
        <Text variant="callout" weight="500" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatFileSize(file.size)}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
}));

import type { Attachment } from '@inbox/core/models/item';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { createThemedStyles, Icon, radii, spacing, Touchable, useTheme } from '../../ui';
import { FileSummary } from './file-summary';
import { isPicture } from './picture';
import { Thumbnail } from './thumbnail';

const TILE_SIZE = { width: 64, height: 64 };

interface AttachmentTrayProps {
  attachments: Attachment[];
  isImporting: boolean;
  onChange: (attachments: Attachment[]) => void;
}

/** A draft's attachments. Pressing one removes it. */
export function AttachmentTray({
  attachments,
  isImporting,
  onChange,
}: AttachmentTrayProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (attachments.length === 0 && !isImporting) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      style={styles.tray}
      contentContainerStyle={styles.row}
    >
      {attachments.map((attachment) => (
        <Touchable
          key={attachment.id}
          aria-label={`Remove ${attachment.name}`}
          style={styles.tile}
          onPress={() => onChange(attachments.filter((other) => other !== attachment))}
        >
          {isPicture(attachment) ? (
            <Thumbnail picture={attachment} size={TILE_SIZE} />
          ) : (
            <FileSummary file={attachment} />
          )}
          <View style={styles.removeBadge}>
            <Icon name="close" size={14} color="background" />
          </View>
        </Touchable>
      ))}
      {isImporting && (
        <ActivityIndicator aria-label="Attaching" color={colors.secondaryText} style={TILE_SIZE} />
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tray: { flexGrow: 0 },
  row: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tile: { maxWidth: 220 },
  removeBadge: {
    position: 'absolute',
    top: -6,
    end: -6,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.secondaryText,
  },
}));

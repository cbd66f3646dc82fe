import type { Attachment, Item } from '@inbox/core/models/item';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsInOutbox } from '../../data';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Icon, spacing, Touchable, useTheme } from '../../ui';
import { FileSummary } from './file-summary';
import { formatFileSize } from './format-file-size';
import { isPicture } from './picture';
import { Thumbnail } from './thumbnail';
import { getThumbnailSize } from './thumbnail-size';
import { useDownload } from './use-download';

interface AttachmentListProps {
  item: Item;
  alignment?: 'flex-start' | 'flex-end';
}

function FileRow({ itemId, file }: { itemId: string; file: Attachment }): ReactNode {
  const { colors } = useTheme();
  const { isDownloading, downloadFile } = useDownload();
  const isUploaded = !useIsInOutbox(itemId);
  return (
    <Touchable
      aria-label={`Download ${file.name}, ${formatFileSize(file.size)}`}
      disabled={isDownloading || !isUploaded}
      onPress={() => void downloadFile(file)}
    >
      <FileSummary
        file={file}
        trailing={
          isDownloading ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name="download-outline" size={20} color="accent" />
          )
        }
      />
    </Touchable>
  );
}

/** An item's pictures, which open full screen, followed by its other files, which download. */
export function AttachmentList({ item, alignment }: AttachmentListProps): ReactNode {
  const navigation = useAppNavigation();
  if (item.attachments.length === 0) return null;

  const pictures = item.attachments.filter(isPicture);
  const files = item.attachments.filter((attachment) => !isPicture(attachment));
  return (
    <View style={styles.list}>
      {pictures.length > 0 && (
        <View style={[styles.pictures, { justifyContent: alignment }]}>
          {pictures.map((picture, index) => (
            <Touchable
              key={picture.id}
              aria-label={`View picture ${picture.name}`}
              onPress={() => navigation.navigate('Picture', { itemId: item.id, index })}
            >
              <Thumbnail
                picture={picture}
                size={getThumbnailSize(picture.image, pictures.length)}
              />
            </Touchable>
          ))}
        </View>
      )}
      {files.map((file) => (
        <FileRow key={file.id} itemId={item.id} file={file} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { maxWidth: '100%', gap: spacing.xs },
  pictures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

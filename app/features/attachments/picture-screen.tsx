import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImageSource, useIsInOutbox, useItem } from '../../data';
import type { RootScreenProps } from '../../navigation/routes';
import {
  EmptyState,
  ForceDarkTheme,
  IconButton,
  MAX_BAR_FONT_SCALE,
  Screen,
  spacing,
  Text,
} from '../../ui';
import { getThumbnailUrl, isPicture, type Picture } from './picture';
import { useDownload } from './use-download';
import { ZoomableView } from './zoomable-view';

// Zooming needs the full resolution, but Android cannot draw a bitmap much larger than this.
const MAX_TEXTURE_SIDE_PX = 4096;

function FullPicture({ picture }: { picture: Picture }): ReactNode {
  const source = useImageSource(picture.url);
  const thumbnailSource = useImageSource(getThumbnailUrl(picture));
  return (
    <ZoomableView>
      <Image
        accessible
        accessibilityLabel={picture.name}
        source={source}
        placeholder={thumbnailSource}
        contentFit="contain"
        placeholderContentFit="contain"
        allowDownscaling={Math.max(picture.image.width, picture.image.height) > MAX_TEXTURE_SIDE_PX}
        style={StyleSheet.absoluteFill}
      />
    </ZoomableView>
  );
}

export function PictureScreen({ navigation, route }: RootScreenProps<'Picture'>): ReactNode {
  const { itemId, index } = route.params;
  const pictures = useItem(itemId)?.attachments.filter(isPicture) ?? [];
  const picture = pictures[index];
  const isUploaded = !useIsInOutbox(itemId);
  const { isDownloading, downloadFile } = useDownload();
  return (
    <ForceDarkTheme>
      <StatusBar style="light" />
      <Screen edges={['top', 'bottom']}>
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" color="text" onPress={() => navigation.goBack()} />
          <Text
            variant="headline"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {picture?.name}
          </Text>
          {picture && (
            <IconButton
              icon="download-outline"
              label="Download picture"
              color="text"
              isDisabled={isDownloading || !isUploaded}
              onPress={() => downloadFile(picture)}
            />
          )}
        </View>
        {picture ? (
          <FullPicture key={picture.id} picture={picture} />
        ) : (
          <EmptyState icon="image-outline" title="This picture is no longer here" />
        )}
        {pictures.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon="chevron-back"
              label="Previous picture"
              color="text"
              isDisabled={index === 0}
              onPress={() => navigation.setParams({ index: index - 1 })}
            />
            <Text variant="callout" color="secondaryText" align="center" style={styles.label}>
              {index + 1} of {pictures.length}
            </Text>
            <IconButton
              icon="chevron-forward"
              label="Next picture"
              color="text"
              isDisabled={index === pictures.length - 1}
              onPress={() => navigation.setParams({ index: index + 1 })}
            />
          </View>
        )}
      </Screen>
    </ForceDarkTheme>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  label: { flex: 1 },
});

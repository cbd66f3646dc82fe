import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImageSource } from '../../data';
import { createThemedStyles, Icon, radii } from '../../ui';
import { getThumbnailUrl, type Picture } from './picture';
import type { Size } from './thumbnail-size';

/** The icon behind the image shows while it loads, and offline if it is not cached. */
export function Thumbnail({ picture, size }: { picture: Picture; size: Size }): ReactNode {
  const styles = useStyles();
  const source = useImageSource(getThumbnailUrl(picture));
  return (
    <View aria-hidden style={[styles.frame, size]}>
      <Icon name="image-outline" color="secondaryText" />
      <Image
        source={source}
        recyclingKey={picture.id}
        accessibilityLabel={picture.name}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
}));

import { getFileUrl } from '@inbox/core/models/file-urls';
import { Image } from 'expo-image';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useImageSource } from '../../data';
import {
  Banner,
  Button,
  createThemedStyles,
  FieldMessage,
  Icon,
  openSystemSettings,
  radii,
  spacing,
} from '../../ui';
import { CropSheet } from './crop-sheet';
import { renderLogo, type CropArea, type Photo } from './render-logo';
import type { Logo } from './signature-form';

interface LogoFieldProps {
  logo: Logo;
  isEditable: boolean;
  onChange: (logo: Logo) => void;
}

/** Android's photo picker grants access to the chosen photo, so the app has no storage permission. */
async function requestPhotoAccess(): Promise<boolean> {
  return Platform.OS === 'android' || (await requestMediaLibraryPermissionsAsync()).granted;
}

export function LogoField({ logo, isEditable, onChange }: LogoFieldProps): ReactNode {
  const styles = useStyles();
  const [status, setStatus] = useState<'idle' | 'rendering' | 'denied' | 'unreadable'>('idle');
  const [uncroppedPhoto, setUncroppedPhoto] = useState<Photo>();
  const storedSource = useImageSource(logo.source === 'server' ? getFileUrl(logo.fileId) : null);
  const imageSource = logo.source === 'device' ? { uri: logo.uri } : storedSource;
  const reportUnreadable = (): void => setStatus('unreadable');

  async function applyPhoto(photo: Photo, cropArea?: CropArea): Promise<void> {
    setUncroppedPhoto(undefined);
    setStatus('rendering');
    onChange(await renderLogo(photo, cropArea));
    setStatus('idle');
  }

  async function choosePhoto(): Promise<void> {
    const isGranted = await requestPhotoAccess();
    setStatus(isGranted ? 'idle' : 'denied');
    if (!isGranted) return;
    const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
    const photo = assets?.[0];
    if (!photo) return;
    // A browser has no system crop editor, and reports a file that it cannot decode as 0 x 0.
    if (Platform.OS !== 'web') await applyPhoto(photo);
    else if (photo.width > 0) setUncroppedPhoto(photo);
    else reportUnreadable();
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.frame}>
          {logo.source === 'none' ? (
            <Icon name="image-outline" size={28} color="secondaryText" />
          ) : (
            <Image
              accessibilityLabel="Your logo"
              source={imageSource}
              contentFit="contain"
              style={styles.image}
            />
          )}
        </View>
        {isEditable && (
          <Button
            label={logo.source === 'none' ? 'Choose a logo' : 'Change logo'}
            variant="secondary"
            size="compact"
            isLoading={status === 'rendering'}
            onPress={() => choosePhoto().catch(reportUnreadable)}
          />
        )}
        {isEditable && logo.source !== 'none' && (
          <Button
            label="Remove"
            accessibilityLabel="Remove logo"
            variant="plain"
            size="compact"
            onPress={() => onChange({ source: 'none' })}
          />
        )}
      </View>
      {status === 'unreadable' && (
        <FieldMessage error="That file isn’t a picture we can open. Choose another one." />
      )}
      {status === 'denied' && (
        <Banner
          tone="warning"
          message="To choose a logo, allow access to your photos."
          action={{ label: 'Open Settings', onPress: openSystemSettings }}
        />
      )}
      {uncroppedPhoto && (
        <CropSheet
          photo={uncroppedPhoto}
          onCrop={(cropArea) => applyPhoto(uncroppedPhoto, cropArea).catch(reportUnreadable)}
          onClose={() => setUncroppedPhoto(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  frame: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
}));

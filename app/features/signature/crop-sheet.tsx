import Slider from '@react-native-community/slider';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, MIN_TOUCH_SIZE, radii, Sheet, spacing, Text, useTheme } from '../../ui';
import type { CropArea, Photo } from './render-logo';

const VIEWPORT_SIZE = 220;
const MAX_ZOOM_FACTOR = 4;

/** Each value is a slider position from 0 to 1. */
interface Framing {
  zoom: number;
  x: number;
  y: number;
}

const SLIDERS: { name: keyof Framing; label: string }[] = [
  { name: 'zoom', label: 'Zoom' },
  { name: 'x', label: 'Left or right' },
  { name: 'y', label: 'Up or down' },
];

function getCropArea({ width, height }: Photo, { zoom, x, y }: Framing): CropArea {
  const size = Math.ceil(Math.min(width, height) / MAX_ZOOM_FACTOR ** zoom);
  return {
    originX: Math.floor((width - size) * x),
    originY: Math.floor((height - size) * y),
    width: size,
    height: size,
  };
}

interface CropSheetProps {
  photo: Photo;
  onCrop: (cropArea: CropArea) => unknown;
  onClose: () => void;
}

export function CropSheet({ photo, onCrop, onClose }: CropSheetProps): ReactNode {
  const { colors } = useTheme();
  const [framing, setFraming] = useState<Framing>({ zoom: 0, x: 0.5, y: 0.5 });
  const cropArea = getCropArea(photo, framing);
  const scale = VIEWPORT_SIZE / cropArea.width;
  return (
    <Sheet title="Crop your logo" isVisible onClose={onClose}>
      <View style={[styles.viewport, { backgroundColor: colors.fill }]}>
        <Image
          accessibilityLabel="Cropped logo"
          source={{ uri: photo.uri }}
          style={{
            left: -cropArea.originX * scale,
            top: -cropArea.originY * scale,
            width: photo.width * scale,
            height: photo.height * scale,
          }}
        />
      </View>
      <View>
        {SLIDERS.map(({ name, label }) => (
          <View key={name} style={styles.sliderRow}>
            <Text aria-hidden variant="callout" style={styles.label}>
              {label}
            </Text>
            <Slider
              accessibilityLabel={label}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={Math.round(framing[name] * 100)}
              value={framing[name]}
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.separator}
              thumbTintColor={colors.accent}
              style={styles.slider}
              onValueChange={(value) => setFraming((current) => ({ ...current, [name]: value }))}
            />
          </View>
        ))}
      </View>
      <Button label="Use this logo" onPress={() => onCrop(cropArea)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewport: {
    width: VIEWPORT_SIZE,
    height: VIEWPORT_SIZE,
    alignSelf: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  slider: { flex: 2, height: MIN_TOUCH_SIZE },
});

import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldMessage, IconButton, MIN_TOUCH_SIZE, spacing, Text, useTheme } from '../../ui';
import { useHasCall } from '../calls/call-context';
import { formatDuration } from '../calls/format-duration';
import { useRecordingPlayer } from './use-recording-player';

interface RecordingControlsProps {
  recordingUrl: string;
  durationSec: number;
}

export function RecordingControls({
  recordingUrl,
  durationSec,
}: RecordingControlsProps): ReactNode {
  const { colors } = useTheme();
  const hasCall = useHasCall();
  const player = useRecordingPlayer(recordingUrl);
  const { isPlaying, positionSec } = player;
  return (
    <View>
      <View style={styles.controls}>
        <IconButton
          label={isPlaying ? 'Pause voicemail' : 'Play voicemail'}
          icon={isPlaying ? 'pause' : 'play'}
          iconSize={20}
          color="onAccent"
          background="accent"
          isDisabled={hasCall}
          onPress={player.togglePlaying}
        />
        <Slider
          aria-label="Playback position"
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={Math.floor(positionSec)}
          tapToSeek
          value={positionSec}
          maximumValue={durationSec}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.background}
          thumbTintColor={colors.accent}
          onSlidingStart={player.startScrubbing}
          onSlidingComplete={player.finishScrubbing}
          style={styles.slider}
        />
        <Text variant="caption" color="secondaryText" style={styles.time}>
          {formatDuration(positionSec)} / {formatDuration(durationSec)}
        </Text>
      </View>
      {player.hasFailed && (
        <FieldMessage error="This voicemail couldn’t be played. Check your connection and try again." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  time: { fontVariant: ['tabular-nums'] },
});

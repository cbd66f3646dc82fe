import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  IconButton,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
  Text,
  Touchable,
} from '../../../ui';
import type { CallController } from '../create-call-controller';
import type { CurrentCall } from '../current-call';
import { HANG_UP_ICON_STYLE } from './call-button';
import { CallStatus } from './call-status';

interface CallBarProps {
  call: CurrentCall;
  controller: CallController;
  onExpand: () => void;
}

/** A minimized call, above the rest of the app. */
export function CallBar({ call, controller, onExpand }: CallBarProps): ReactNode {
  const styles = useStyles();
  const { party, isMuted } = call;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
      <Touchable accessibilityHint="Returns to the call" onPress={onExpand} style={styles.summary}>
        <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {party.name}
        </Text>
        <CallStatus
          call={call}
          variant="caption"
          weight="600"
          align="auto"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        />
      </Touchable>
      <IconButton
        label={isMuted ? 'Unmute' : 'Mute'}
        icon={isMuted ? 'mic-off' : 'mic-off-outline'}
        color={isMuted ? 'background' : 'text'}
        background={isMuted ? 'text' : undefined}
        onPress={() => controller.setMuted(!isMuted)}
      />
      <IconButton
        label="Hang up"
        icon="call"
        iconSize={22}
        color="background"
        background="danger"
        style={HANG_UP_ICON_STYLE}
        onPress={controller.hangUp}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.successSoft,
  },
  summary: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
}));

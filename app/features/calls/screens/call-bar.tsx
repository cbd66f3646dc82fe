import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  IconButton,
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
      <Touchable
        aria-label={`Return to the call with ${party.name}`}
        onPress={onExpand}
        style={styles.summary}
      >
        <Text variant="headline" numberOfLines={1} style={styles.name}>
          {party.name}
        </Text>
        <CallStatus call={call} variant="callout" weight="600" color="success" />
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
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  name: { flexShrink: 1 },
}));

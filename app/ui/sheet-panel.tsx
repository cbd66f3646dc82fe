import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from './icon-button';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { FLOATING_SHADOW, MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, radii, spacing } from './tokens';

const SLIDE_DISTANCE = 96;
const SLIDE_ANIMATION = { duration: 200 };
const DRAG_TO_CLOSE_DISTANCE = 64;

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Slides up while its modal fades in, and closes when its header is dragged down. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_ANIMATION)), [offset]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DRAG_TO_CLOSE_DISTANCE) onClose();
      else offset.set(withTiming(0, SLIDE_ANIMATION));
    });

  return (
    <Animated.View style={[styles.panel, animatedStyle]} onAccessibilityEscape={onClose}>
      <View style={styles.grabber} />
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <Text
            role="heading"
            variant="headline"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  grabber: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.separator,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
  title: { flex: 1 },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, Icon, IconButton, MIN_TOUCH_SIZE, spacing, Text } from '../../ui';

const SLIDE_ANIMATION = { duration: 150 };

interface ReorderRowProps {
  title: string;
  index: number;
  /** The index that the row would have if the drag in progress ended now. */
  previewIndex: number;
  lastIndex: number;
  height: number;
  onDrag: (index: number) => void;
  onDragEnd: () => void;
  onMove: (index: number) => void;
}

export function ReorderRow({
  title,
  index,
  previewIndex,
  lastIndex,
  height,
  onDrag,
  onDragEnd,
  onMove,
}: ReorderRowProps): ReactNode {
  const styles = useStyles();
  const dragOffset = useSharedValue<number | null>(null);
  const animatedStyle = useAnimatedStyle(() => ({
    zIndex: dragOffset.get() === null ? 0 : 1,
    transform: [
      { translateY: dragOffset.get() ?? withTiming(previewIndex * height, SLIDE_ANIMATION) },
    ],
  }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    // Activates before the enclosing scroll view can claim the touch.
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      const offset = clamp(index * height + translationY, 0, lastIndex * height);
      const nearestIndex = Math.round(offset / height);
      dragOffset.set(offset);
      if (nearestIndex !== previewIndex) onDrag(nearestIndex);
    })
    .onFinalize((_event, isCompleted) => {
      if (isCompleted && previewIndex !== index) onMove(previewIndex);
      dragOffset.set(null);
      onDragEnd();
    });

  return (
    <Animated.View style={[styles.row, { height }, animatedStyle]}>
      <Text weight="600" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="arrow-up"
        iconSize={20}
        label={`Move ${title} up`}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        iconSize={20}
        label={`Move ${title} down`}
        isDisabled={index === lastIndex}
        onPress={() => onMove(index + 1)}
      />
      <GestureDetector gesture={dragGesture}>
        <View aria-hidden testID="drag-handle" style={styles.handle}>
          <Icon name="reorder-three" size={26} color="secondaryText" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  handle: { width: MIN_TOUCH_SIZE, height: '100%', alignItems: 'center', justifyContent: 'center' },
}));

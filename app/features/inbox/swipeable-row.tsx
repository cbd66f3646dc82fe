import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles, Icon, MAX_BAR_FONT_SCALE, spacing, Text } from '../../ui';
import type { TriageMenuAction } from './triage-menu-actions';

const ACTION_WIDTH = 112;
const COMMIT_DISTANCE = 80;

interface SwipeableRowProps extends PropsWithChildren {
  /** Runs after a swipe to the right. */
  leadingAction: TriageMenuAction;
  /** Runs after a swipe to the left. */
  trailingAction: TriageMenuAction;
  isSwiping: boolean;
  onSwipingChange: (isSwiping: boolean) => void;
}

/** A released swipe runs its action and closes. The actions offer Undo in place of a second tap. */
export function SwipeableRow(props: SwipeableRowProps): ReactNode {
  const { leadingAction, trailingAction, isSwiping, onSwipingChange, children } = props;
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function renderAction({ icon, label }: TriageMenuAction, style: StyleProp<ViewStyle>): ReactNode {
    // Rows at rest keep only the width, which the gesture measures when it starts.
    if (!isSwiping) return <View style={styles.action} />;
    return (
      <View aria-hidden style={[styles.action, style]}>
        <Icon name={icon} color="onAccent" />
        <Text
          variant="caption"
          weight="600"
          color="onAccent"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    );
  }

  function runAction(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    (direction === SwipeDirection.RIGHT ? leadingAction : trailingAction).onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={COMMIT_DISTANCE}
      rightThreshold={COMMIT_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      childrenContainerStyle={styles.content}
      renderLeftActions={() => renderAction(leadingAction, styles.leading)}
      renderRightActions={() => renderAction(trailingAction, styles.trailing)}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillOpen={runAction}
      onSwipeableClose={() => onSwipingChange(false)}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.background },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  leading: { backgroundColor: colors.accent },
  trailing: { backgroundColor: colors.success },
}));

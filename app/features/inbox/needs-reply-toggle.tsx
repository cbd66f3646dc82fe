import type { ReactNode } from 'react';
import { useConversationCount } from '../../data';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { formatBadgeCount } from './format-badge-count';

interface NeedsReplyToggleProps {
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

/** Sits outside `FilterBar`, whose other filters would otherwise not fit on a phone. */
export function NeedsReplyToggle({ isSelected, onChange }: NeedsReplyToggleProps): ReactNode {
  const styles = useStyles();
  const waitingCount = useConversationCount('needs_reply');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onChange(!isSelected)}
      style={[styles.toggle, isSelected && styles.selected]}
    >
      <Text
        variant="callout"
        weight="500"
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {waitingCount === 0 ? 'Needs reply' : `Needs reply · ${formatBadgeCount(waitingCount)}`}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggle: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accent },
}));

import type { Business } from '@inbox/core/models/business';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBusiness, useIsReadOnly } from '../../data';
import {
  Icon,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  Sheet,
  spacing,
  Text,
  TONES,
  Touchable,
  useTheme,
} from '../../ui';
import { BusyPeriodOptions } from './busy-period-options';
import { formatLocalTime } from './format-hours';
import { useOpenStatus, type OpenStatus } from './use-open-status';

const MIN_WIDTH_FOR_END_TIME = 360;
const STATUS_TONES = { open: TONES.success, closed: TONES.neutral, busy: TONES.warning };

function describeStatus(status: OpenStatus, { hours, workspace }: Business): string {
  if (status === 'busy' && hours.busyUntil) {
    return `On a job until ${formatLocalTime(new Date(hours.busyUntil), workspace.timeZone)}`;
  }
  return status === 'open' ? 'Open' : 'Closed';
}

export function OpenStatusPill(): ReactNode {
  const { colors } = useTheme();
  const status = useOpenStatus();
  const label = describeStatus(status, useBusiness());
  const isBusy = status === 'busy';
  const { width, fontScale } = useWindowDimensions();
  const canFitEndTime = width / fontScale >= MIN_WIDTH_FOR_END_TIME;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const { foreground, background } = STATUS_TONES[status];
  // A canceled business takes no calls or texts, so "Open" would mislead.
  if (useIsReadOnly()) return null;
  return (
    <>
      <Touchable
        aria-label={`Status: ${label}`}
        accessibilityHint="Lets you say that you’re on a job"
        style={styles.target}
        onPress={() => setIsSheetVisible(true)}
      >
        <View style={[styles.pill, { backgroundColor: colors[background] }]}>
          <Icon name="ellipse" size={8} color={foreground} />
          <Text
            variant="caption"
            weight="600"
            color={foreground}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {isBusy && !canFitEndTime ? 'On a job' : label}
          </Text>
          <Icon name="chevron-down" size={12} color={foreground} />
        </View>
      </Touchable>
      <Sheet
        title={isBusy ? label : 'On a job?'}
        isVisible={isSheetVisible}
        isPadded={false}
        onClose={closeSheet}
      >
        <BusyPeriodOptions isBusy={isBusy} onDone={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 30,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});

import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar, Card, spacing } from '../../../ui';
import type { Party } from '../current-call';
import { CallText, MAX_CALL_FONT_SCALE } from './call-text';

const MIN_WINDOW_HEIGHT_FOR_AVATAR = 700;
const MIN_WINDOW_HEIGHT_FOR_MESSAGE = 540;

interface PartySummaryProps extends PropsWithChildren {
  party: Party;
  /** Shows only the name and `children`, which leaves room for a keypad or a list. */
  isCompact: boolean;
}

/** Who is on the call. `children` is the status line under their name. */
export function PartySummary({ party, isCompact, children }: PartySummaryProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / Math.min(fontScale, MAX_CALL_FONT_SCALE);
  const isLarge = !isCompact && scaledHeight >= MIN_WINDOW_HEIGHT_FOR_AVATAR;
  const canShowMessage = !isCompact && scaledHeight >= MIN_WINDOW_HEIGHT_FOR_MESSAGE;
  const number = formatPhoneNumber(party.address);
  const hasName = party.name !== number;
  return (
    <View style={styles.summary}>
      {isLarge && (
        <View style={styles.avatar}>
          <Avatar name={hasName ? party.name : null} size={96} />
        </View>
      )}
      <CallText
        role="heading"
        variant={isLarge ? 'largeTitle' : 'title'}
        numberOfLines={isCompact ? 1 : 2}
      >
        {party.name}
      </CallText>
      {!isCompact && hasName && <CallText color="secondaryText">{number}</CallText>}
      {children}
      {canShowMessage && party.lastMessage !== null && (
        <Card accessible style={styles.lastMessage}>
          <CallText variant="caption" align="auto" color="secondaryText">
            Last message
          </CallText>
          <CallText variant="callout" align="auto" numberOfLines={isLarge ? 3 : 2}>
            {party.lastMessage}
          </CallText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  avatar: { marginBottom: spacing.md },
  lastMessage: { alignSelf: 'stretch', gap: 2, marginTop: spacing.lg, paddingVertical: spacing.md },
});

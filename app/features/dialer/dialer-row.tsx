import { isDialable } from '@inbox/core/rules/phone-numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenConversation } from '../../navigation/use-open-conversation';
import { IconButton, Separator, spacing, Text, Touchable, type ColorName } from '../../ui';
import { useCallsDisabledReason, useStartCall } from '../calls/use-start-call';

const AVATAR_SIZE = 48;
const LABEL_INSET = spacing.lg + AVATAR_SIZE + spacing.md;

interface DialerRowProps {
  conversationId: string;
  phone: string;
  avatar: ReactNode;
  title: string;
  titleColor?: ColorName;
  subtitle: string;
}

/** Opens the conversation. Only its button places a call, so a stray tap never does. */
export function DialerRow(props: DialerRowProps): ReactNode {
  const { conversationId, phone, avatar, title, titleColor, subtitle } = props;
  const openConversation = useOpenConversation();
  const startCall = useStartCall();
  const areCallsDisabled = useCallsDisabledReason() !== null;
  return (
    <>
      <View style={styles.row}>
        <Touchable onPress={() => openConversation({ conversationId })} style={styles.summary}>
          {avatar}
          <View style={styles.labels}>
            <Text weight="500" color={titleColor} numberOfLines={1}>
              {title}
            </Text>
            <Text variant="callout" color="secondaryText">
              {subtitle}
            </Text>
          </View>
        </Touchable>
        {isDialable(phone) && (
          <IconButton
            icon="call-outline"
            label={`Call ${title}`}
            isDisabled={areCallsDisabled}
            onPress={() => startCall(phone)}
          />
        )}
      </View>
      <Separator inset={LABEL_INSET} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingStart: spacing.lg,
  },
  labels: { flex: 1 },
});

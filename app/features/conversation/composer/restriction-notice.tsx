import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, radii, spacing } from '../../../ui';
import { useStartCall } from '../../calls/use-start-call';
import type { SendRestriction } from './send-restriction';

interface RestrictionNoticeProps extends SendRestriction {
  recipient: string | undefined;
  onEditContact: () => void;
}

export function RestrictionNotice({
  message,
  actionName,
  recipient = '',
  onEditContact,
}: RestrictionNoticeProps): ReactNode {
  const startCall = useStartCall();
  const actions = {
    call: { label: 'Call instead', onPress: () => startCall(recipient) },
    addPhone: { label: 'Add number', onPress: onEditContact },
    addEmail: { label: 'Add address', onPress: onEditContact },
  };
  return (
    <Banner
      isFullWidth
      tone={actionName === 'call' ? 'warning' : 'neutral'}
      message={message}
      action={actionName && actions[actionName]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, borderRadius: radii.control },
});

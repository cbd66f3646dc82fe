import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, spacing, type Action } from '../../../ui';
import { useStartCall } from '../../calls/use-start-call';
import type { SendRestriction } from './send-restriction';

const MESSAGES: Record<SendRestriction, string> = {
  withheld: 'These callers hid their numbers, so they can’t be called or texted.',
  notDialable: 'This sender has no regular phone number, so it can’t be called or texted.',
  optedOut: 'This number replied STOP, so it can’t be texted until it replies START.',
  noPhone: 'This contact has no phone number yet.',
  noEmail: 'This contact has no email address yet.',
};

interface RestrictionNoticeProps {
  restriction: SendRestriction;
  recipient: string | undefined;
  onEditContact: () => void;
}

export function RestrictionNotice({
  restriction,
  recipient = '',
  onEditContact,
}: RestrictionNoticeProps): ReactNode {
  const startCall = useStartCall();
  const actions: Partial<Record<SendRestriction, Action>> = {
    optedOut: { label: 'Call instead', onPress: () => startCall(recipient) },
    noPhone: { label: 'Add number', onPress: onEditContact },
    noEmail: { label: 'Add address', onPress: onEditContact },
  };
  return (
    <Banner
      tone={restriction === 'optedOut' ? 'warning' : 'neutral'}
      message={MESSAGES[restriction]}
      action={actions[restriction]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.md } });

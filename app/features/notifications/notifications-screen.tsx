import type { NotificationPrefs } from '@inbox/core/contract/notifications';
import { useState, type ReactNode } from 'react';
import { api, useIsOnline } from '../../data';
import {
  ErrorState,
  FormScreen,
  ListSection,
  LoadingState,
  SwitchRow,
  type IconName,
} from '../../ui';
import { EditNotice } from '../editing/edit-notice';
import { useAwaitMutation } from '../editing/use-await-mutation';
import { PermissionBanner } from './permission-banner';

type Topic = keyof NotificationPrefs;

const TOGGLES: { topic: Topic; title: string; icon: IconName }[] = [
  { topic: 'calls', title: 'Calls', icon: 'call-outline' },
  { topic: 'sms', title: 'Texts', icon: 'chatbubble-outline' },
  { topic: 'email', title: 'Email', icon: 'mail-outline' },
  { topic: 'voicemail', title: 'Voicemail', icon: 'recording-outline' },
];

const FOOTER =
  'These apply to you, on every phone you’re signed in on. With Calls off, your phone doesn’t ring. Everything still arrives in the inbox.';

export function NotificationsScreen(): ReactNode {
  const { data: savedPrefs, error, isLoading, refetch } = api.useGetNotificationPrefsQuery({});
  return (
    <FormScreen>
      <PermissionBanner />
      {savedPrefs && <Toggles savedPrefs={savedPrefs} />}
      {isLoading && <LoadingState />}
      {!savedPrefs && !isLoading && <ErrorState error={error} onRetry={refetch} />}
    </FormScreen>
  );
}

function Toggles({ savedPrefs }: { savedPrefs: NotificationPrefs }): ReactNode {
  const isOnline = useIsOnline();
  const awaitMutation = useAwaitMutation();
  const [updatePrefs] = api.useUpdateNotificationPrefsMutation();
  // A switch moves at once, and moves back if its save fails.
  const [changes, setChanges] = useState<Partial<NotificationPrefs>>({});

  async function saveToggle(topic: Topic, isEnabled: boolean): Promise<void> {
    setChanges((previous) => ({ ...previous, [topic]: isEnabled }));
    const isSaved = await awaitMutation(updatePrefs({ [topic]: isEnabled }));
    if (!isSaved) setChanges((previous) => ({ ...previous, [topic]: undefined }));
  }

  return (
    <>
      <EditNotice />
      <ListSection title="Alert me about" footer={FOOTER}>
        {TOGGLES.map(({ topic, ...labels }) => (
          <SwitchRow
            key={topic}
            {...labels}
            value={changes[topic] ?? savedPrefs[topic]}
            isDisabled={!isOnline}
            onValueChange={(isEnabled) => void saveToggle(topic, isEnabled)}
          />
        ))}
      </ListSection>
    </>
  );
}

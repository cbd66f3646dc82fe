import type { Contact } from '@inbox/core/models/contact';
import type { ReactNode } from 'react';
import { api, useContact } from '../../data';
import { ErrorState, LoadingState, Screen } from '../../ui';

interface ContactLoaderProps {
  id: string;
  renderContact: (contact: Contact) => ReactNode;
}

export function ContactLoader({ id, renderContact }: ContactLoaderProps): ReactNode {
  const cachedContact = useContact(id);
  // Also fetched when cached: a snapshot can drop the cached row while its form is in use.
  const { data, error, refetch } = api.useGetContactQuery({ id: cachedContact?.id ?? id });
  const contact = cachedContact ?? data;
  if (contact) return renderContact(contact);
  return (
    <Screen background="groupedBackground">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}

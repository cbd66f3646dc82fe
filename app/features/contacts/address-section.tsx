import type { Contact } from '@inbox/core/models/contact';
import { formatPhoneNumber, isDialable } from '@inbox/core/rules/phone-numbers';
import type { ReactNode } from 'react';
import { copyText, IconButton, ListRow, ListSection } from '../../ui';

interface AddressSectionProps {
  contact: Contact;
  /** Adds a call button to each number. */
  onCall?: (phone: string) => void;
}

export function AddressSection({ contact, onCall }: AddressSectionProps): ReactNode {
  return (
    <ListSection>
      {contact.phones.map((phone) => (
        <ListRow
          key={phone}
          title={formatPhoneNumber(phone)}
          subtitle={
            contact.optedOutPhones.includes(phone) ? 'Replied STOP, so can’t be texted' : undefined
          }
          trailing={
            <>
              {onCall && isDialable(phone) && (
                <IconButton
                  icon="call-outline"
                  iconSize={20}
                  label={`Call ${formatPhoneNumber(phone)}`}
                  onPress={() => onCall(phone)}
                />
              )}
              <CopyButton text={formatPhoneNumber(phone)} />
            </>
          }
        />
      ))}
      {contact.emails.map((email) => (
        <ListRow key={email} title={email} trailing={<CopyButton text={email} />} />
      ))}
    </ListSection>
  );
}

function CopyButton({ text }: { text: string }): ReactNode {
  return (
    <IconButton
      icon="copy-outline"
      iconSize={20}
      label={`Copy ${text}`}
      onPress={() => copyText(text)}
    />
  );
}

import { useState, type ReactElement } from 'react';
import type { BusinessListing, EncodedFile, MailboxMessage } from '../page-models';
import { MailCard } from './mail-card';
import { MessageForm } from './message-form';
import { postJson, usePolledList } from './requests';

export function EmailPanel({
  customerEmail,
  business,
}: {
  customerEmail: string;
  business: BusinessListing;
}): ReactElement {
  const messages = usePolledList<MailboxMessage>('/mailbox');
  const [repliedMessage, setRepliedMessage] = useState<MailboxMessage>();

  async function sendEmail(fields: FormData, files: EncodedFile[]): Promise<void> {
    await postJson('/emails', {
      from: customerEmail,
      to: fields.get('to'),
      subject: fields.get('subject'),
      body: fields.get('body'),
      inReplyTo: repliedMessage?.messageId,
      files,
    });
    setRepliedMessage(undefined);
  }

  return (
    <section className="card panel" aria-label="Email">
      <h2>Email</h2>
      <div className="mailbox" tabIndex={0}>
        {messages.map((message) => (
          <MailCard
            key={`${message.caughtAt} ${message.messageId ?? ''}`}
            message={message}
            onReply={() => setRepliedMessage(message)}
          />
        ))}
        {messages.length === 0 && (
          <p className="secondary placeholder">
            All mail that the server sends shows here: replies, password resets and invites.
          </p>
        )}
      </div>
      <MessageForm
        key={repliedMessage?.messageId ?? business.address}
        submitLabel="Send email"
        onSend={sendEmail}
      >
        <input
          name="to"
          aria-label="To"
          placeholder="To"
          defaultValue={repliedMessage?.from ?? business.address}
        />
        <input
          name="subject"
          aria-label="Subject"
          placeholder="Subject"
          defaultValue={repliedMessage?.subject.replace(/^(Re: )?/, 'Re: ')}
        />
        <textarea name="body" aria-label="Email message" placeholder="Message" rows={2} />
      </MessageForm>
    </section>
  );
}

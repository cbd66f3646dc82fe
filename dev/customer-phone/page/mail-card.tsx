import type { ReactElement, ReactNode } from 'react';
import type { MailboxMessage } from '../page-models';
import { FileLinks } from './file-links';

function renderLinks(text: string): ReactNode[] {
  return text.split(/(https?:\/\/\S+)/).map((part, index) =>
    /^https?:\/\//.test(part) ? (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ) : (
      part
    ),
  );
}

export function MailCard({
  message,
  onReply,
}: {
  message: MailboxMessage;
  onReply: () => void;
}): ReactElement {
  return (
    <article className="mail">
      <div className="form-actions">
        <h3>{message.subject || '(No subject)'}</h3>
        <button className="text-button" onClick={onReply}>
          Reply
        </button>
      </div>
      <p className="secondary">
        {message.fromName} &lt;{message.from}&gt; to {message.to} ·{' '}
        {new Date(message.caughtAt).toLocaleTimeString([], { timeStyle: 'short' })}
      </p>
      {message.htmlUrl ? (
        <iframe
          src={message.htmlUrl}
          title={`Body of ${message.subject}`}
          sandbox="allow-popups allow-popups-to-escape-sandbox"
        />
      ) : (
        <div className="mail-text">{renderLinks(message.text)}</div>
      )}
      <FileLinks files={message.files} />
    </article>
  );
}

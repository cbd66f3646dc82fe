import type { ReactElement } from 'react';
import type { BusinessListing, PhoneText } from '../page-models';
import { FileLinks } from './file-links';
import { MessageForm } from './message-form';
import { postJson, usePolledList } from './requests';

export function TextPanel({
  customerNumber,
  business,
}: {
  customerNumber: string;
  business: BusinessListing;
}): ReactElement {
  const query = new URLSearchParams({ customer: customerNumber, business: business.number });
  const texts = usePolledList<PhoneText>(`/thread?${query.toString()}`);
  return (
    <section className="card panel" aria-label="Texts">
      <h2>Texts</h2>
      <div className="thread" tabIndex={0}>
        <ol>
          {texts.map((text, index) => (
            <li key={index} className={text.from === business.number ? 'bubble' : 'bubble own'}>
              <FileLinks files={text.files} />
              {text.body}
            </li>
          ))}
        </ol>
        {texts.length === 0 && (
          <p className="secondary placeholder">Text {business.name}. Replies show here.</p>
        )}
      </div>
      <MessageForm
        submitLabel="Send text"
        onSend={(fields, media) =>
          postJson('/texts', {
            from: customerNumber,
            to: business.number,
            body: fields.get('body'),
            media,
          })
        }
      >
        <input
          name="body"
          aria-label="Text message"
          placeholder="Text message"
          autoComplete="off"
        />
      </MessageForm>
    </section>
  );
}

import type { ReactNode } from 'react';
import { useBusiness } from '../../../data';
import { ListRow, ListSection } from '../../../ui';

// ASCII apostrophes keep each text in one GSM-7 segment.
const DECLINE_TEXTS = [
  "Sorry, I can't talk right now. I'll call you back shortly.",
  "I'm with a customer. Text me what you need and I'll get right back to you.",
  "I'm on my way.",
];

export function DeclineTexts({ onSelect }: { onSelect: (body: string) => unknown }): ReactNode {
  const { savedReplies } = useBusiness();
  return (
    <>
      <ListSection title="Decline and send">
        {DECLINE_TEXTS.map((text) => (
          <ListRow key={text} title={text} hasChevron={false} onPress={() => onSelect(text)} />
        ))}
      </ListSection>
      {savedReplies.length > 0 && (
        <ListSection title="Or send a saved reply">
          {savedReplies.map(({ id, title, body }) => (
            <ListRow key={id} title={title} hasChevron={false} onPress={() => onSelect(body)} />
          ))}
        </ListSection>
      )}
    </>
  );
}

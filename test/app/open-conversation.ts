import { randomUUID } from 'node:crypto';
import type { Item } from '@inbox/core/models/item';
import { screen } from '@testing-library/react-native';
import { CUSTOMER_EMAIL } from '../stand-ins/item-builders';
import {
  buildItem,
  buildMember,
  type BusinessOverrides,
  type ThreadOverrides,
} from '../stand-ins/model-builders';
import { renderScreen, startBackend } from './render-app';

export const TEAMMATE = buildMember({ id: randomUUID(), displayName: 'Sam', role: 'teammate' });
export const TEAM_BUSINESS: BusinessOverrides = { members: [buildMember(), TEAMMATE] };

interface ConversationOptions extends ThreadOverrides {
  business?: BusinessOverrides;
}

/** Opens the conversation of Jo Park, who has a phone number and an email address. */
export async function openConversation({ business, ...overrides }: ConversationOptions = {}) {
  const backend = await startBackend({ business });
  const thread = backend.addThread({
    ...overrides,
    contact: { name: 'Jo Park', emails: [CUSTOMER_EMAIL], ...overrides.contact },
  });
  const conversationId = thread.conversation.id;
  const { platform } = await renderScreen(backend, 'Conversation', { conversationId });
  await screen.findByTestId('timeline');

  function receiveItem(item: Partial<Item>) {
    backend.publish({
      conversations: [{ ...thread.conversation, unreadCount: 1 }],
      items: [buildItem({ conversationId, ...item })],
    });
  }

  return { ...thread, conversationId, backend, platform, receiveItem };
}

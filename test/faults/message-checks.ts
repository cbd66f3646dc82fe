import assert from 'node:assert/strict';
import type { Item } from '@inbox/core/models/item';
import type { Cluster } from './cluster';
import type { Message } from './plan';
import { parseMailBody } from './provider-faults';
import { assertEmpty, type Report } from './report';

function groupValues<Value>(values: Value[], getKey: (value: Value) => string) {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    groups.set(getKey(value), [...(groups.get(getKey(value)) ?? []), value]);
  }
  return groups;
}

/** Joins each planned message to what the API shows and to what the customer received. */
function listOutcomes({ smsNetwork, mailCatcher }: Cluster, messages: Message[], items: Item[]) {
  const itemsByBody = groupValues(items, (item) => item.body!);
  const textsByBody = groupValues(smsNetwork.sentTexts, (text) => text.body);
  const mailsByBody = groupValues(mailCatcher.messages, (mail) => parseMailBody(mail.raw));
  return messages.map((message) => {
    const mails = mailsByBody.get(message.body) ?? [];
    const texts = textsByBody.get(message.body) ?? [];
    const storedItems = itemsByBody.get(message.body) ?? [];
    return {
      ...message,
      itemCount: storedItems.length,
      status: storedItems[0]?.status,
      deliveryCount: mails.length + texts.length,
      messageIds: new Set(mails.map(({ raw }) => /^Message-ID:\s+(\S+)/im.exec(raw)![1])),
    };
  });
}

function listReorderedTexts({ smsNetwork }: Cluster, items: Item[]) {
  const deliveryIndexes = new Map(smsNetwork.sentTexts.map(({ body }, index) => [body, index]));
  const getDeliveryIndex = (item: Item) => deliveryIndexes.get(item.body!)!;
  const sentTexts = items.filter(
    (item) => deliveryIndexes.has(item.body!) && item.status !== 'failed',
  );
  return [...groupValues(sentTexts, (item) => item.conversationId).values()].flatMap((texts) => {
    const timeline = texts.toSorted((a, b) => a.occurredAt.localeCompare(b.occurredAt));
    return timeline
      .slice(1)
      .filter((text, index) => getDeliveryIndex(text) < getDeliveryIndex(timeline[index]!));
  });
}

export async function checkMessages(
  { runCheck }: Report,
  cluster: Cluster,
  { messages, items }: { messages: Message[]; items: Item[] },
) {
  const outcomes = listOutcomes(cluster, messages, items);
  const inbound = outcomes.filter(({ direction }) => direction === 'in');
  const outbound = outcomes.filter(({ direction }) => direction === 'out');
  const texts = outbound.filter(({ kind }) => kind === 'sms');
  const emails = outbound.filter(({ kind }) => kind === 'email');
  const failedSends = outbound.filter(({ status }) => status === 'failed');
  const repeatedEmails = emails.filter(({ deliveryCount }) => deliveryCount > 1);
  const isLost = ({ deliveryCount, status }: (typeof outcomes)[number]) =>
    deliveryCount === 0 && status !== 'failed';
  console.log(
    `${inbound.length} in, ${texts.length} texts and ${emails.length} emails out; ` +
      `${failedSends.length} sends show failed; ${repeatedEmails.length} emails were repeated`,
  );

  await runCheck('every acknowledged inbound message is stored exactly once', () =>
    assertEmpty(inbound.filter(({ itemCount }) => itemCount !== 1)),
  );
  await runCheck('every acknowledged outbound message is stored exactly once', () =>
    assertEmpty(outbound.filter(({ itemCount }) => itemCount !== 1)),
  );
  await runCheck('nothing else is stored', () => assert.equal(items.length, messages.length));
  await runCheck('every text reached the customer or shows failed', () =>
    assertEmpty(texts.filter(isLost)),
  );
  await runCheck('no text reached the customer twice', () =>
    assertEmpty(texts.filter(({ deliveryCount }) => deliveryCount > 1)),
  );
  await runCheck('texts reached each customer in order', () =>
    assertEmpty(listReorderedTexts(cluster, items)),
  );
  await runCheck('every email reached the mail server or shows failed', () =>
    assertEmpty(emails.filter(isLost)),
  );
  await runCheck('a repeated email keeps its Message-ID', () => {
    assert.notEqual(repeatedEmails.length, 0, 'No email was repeated');
    assertEmpty(repeatedEmails.filter(({ messageIds }) => messageIds.size > 1));
  });
  await runCheck('a send shows failed only after a fault of its provider', () =>
    assertEmpty(failedSends.filter(({ providerFaults }) => providerFaults.length === 0)),
  );
}

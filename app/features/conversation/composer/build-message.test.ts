import { randomUUID } from 'node:crypto';
import { MEGABYTE } from '@inbox/core/limits';
import {
  buildAttachment,
  buildPicture,
  CUSTOMER_EMAIL,
} from '../../../../test/stand-ins/item-builders';
import { CUSTOMER_PHONE } from '../../../../test/stand-ins/model-builders';
import type { Draft, DraftChannel } from '../../../data';
import { buildMessage } from './build-message';

const conversationId = randomUUID();

function buildFromDraft(channel: DraftChannel, changes: Partial<Draft>) {
  const to = channel === 'email' ? CUSTOMER_EMAIL : CUSTOMER_PHONE;
  const draft = { to, body: 'Hello', subject: '', cc: [], attachments: [], ...changes };
  return buildMessage(channel, draft, { conversationId });
}

const buildFiles = (count: number, size: number) =>
  Array.from({ length: count }, () => buildAttachment({ size }));

test('builds a trimmed text without the fields of an email', () => {
  expect(buildFromDraft('sms', { body: ' Hello\n', from: 'hello@acme.example' })).toEqual({
    message: { kind: 'sms', to: CUSTOMER_PHONE, body: 'Hello', attachments: [] },
  });
});

test('builds a note without a recipient', () => {
  expect(buildFromDraft('note', {})).toEqual({
    message: { kind: 'note', conversationId, body: 'Hello' },
  });
});

test.each<[string, DraftChannel, Partial<Draft>]>([
  ['a text of 1,600 characters', 'sms', { body: 'a'.repeat(1600) }],
  ['a text of 10 files and no words', 'sms', { body: '', attachments: buildFiles(10, 100) }],
  [
    'a photo that the server will scale',
    'sms',
    { attachments: [buildPicture({ size: 8 * MEGABYTE })] },
  ],
  ['an email with only a subject', 'email', { body: '', subject: 'Friday works' }],
  ['an email with 25 MB of files', 'email', { attachments: buildFiles(5, 5 * MEGABYTE) }],
])('accepts %s', (_, channel, changes) => {
  expect(buildFromDraft(channel, changes)).toHaveProperty('message.kind', channel);
});

test.each<[string, DraftChannel, Partial<Draft>]>([
  ['up to 1,600 characters', 'sms', { body: 'a'.repeat(1601) }],
  ['up to 10 files', 'sms', { attachments: buildFiles(11, 100) }],
  ['up to 5 MB', 'sms', { attachments: buildFiles(2, 3 * MEGABYTE) }],
  ['up to 25 MB', 'email', { attachments: buildFiles(2, 13 * MEGABYTE) }],
  ['Add a subject or a message', 'email', { body: ' ', attachments: buildFiles(1, 100) }],
  ['up to 4,000 characters', 'note', { body: 'a'.repeat(4001) }],
])('reports "%s" for an invalid %s draft', (expectedError, channel, changes) => {
  expect(buildFromDraft(channel, changes)).toEqual({
    error: expect.stringContaining(expectedError),
  });
});

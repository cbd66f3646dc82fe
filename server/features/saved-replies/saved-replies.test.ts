import { randomUUID } from 'node:crypto';
import { MAX_SAVED_REPLY_COUNT } from '@inbox/core/contract/saved-replies';
import type { TestBusiness } from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

async function createReplies(titles: string[]) {
  for (const title of titles) {
    await business.api.putSavedReply({ id: randomUUID(), title, body: `Body of ${title}` });
  }
  return (await business.api.listSavedReplies()).savedReplies;
}

async function listTitles() {
  const changes = await business.api.getChanges();
  return changes.business?.savedReplies.map((reply) => reply.title);
}

test('a new reply goes last', async () => {
  await createReplies(['B', 'A']);

  expect(await listTitles()).toEqual(['B', 'A']);
});

test('an edit keeps the position', async () => {
  const [{ id }] = await createReplies(['A', 'B']);

  await business.api.putSavedReply({ id, title: 'Edited', body: 'New body' });

  expect(await listTitles()).toEqual(['Edited', 'B']);
});

test.each([
  [0, 1, ['B', 'A', 'C']],
  [2, 0, ['C', 'A', 'B']],
  [0, 99, ['B', 'C', 'A']],
])('moves the reply at %d to %d', async (index, position, expectedTitles) => {
  const replies = await createReplies(['A', 'B', 'C']);

  await business.api.moveSavedReply({ id: replies[index].id, position });

  expect(await listTitles()).toEqual(expectedTitles);
});

test('a deletion renumbers the remaining replies', async () => {
  const [{ id }] = await createReplies(['A', 'B']);

  const { savedReplies } = await business.api.deleteSavedReply({ id });

  expect(savedReplies).toMatchObject([{ title: 'B', position: 0 }]);
});

test('putting a deleted reply back restores the list', async () => {
  const replies = await createReplies(['A', 'B', 'C']);
  await business.api.deleteSavedReply({ id: replies[1].id });

  expect(await business.api.putSavedReply(replies[1])).toEqual({ savedReplies: replies });
});

test.each([
  ['an empty title', { title: ' ' }, 'title'],
  ['a title over 40 characters', { title: 'a'.repeat(41) }, 'title'],
  ['an empty body', { body: '\0' }, 'body'],
  ['a body over 1,000 characters', { body: 'a'.repeat(1001) }, 'body'],
])('rejects %s', async (_, fields, field) => {
  const request = business.api.putSavedReply({
    id: randomUUID(),
    title: 'A',
    body: 'B',
    ...fields,
  });

  await expect(request).rejects.toMatchObject({ status: 400, field });
});

describe('at the count limit', () => {
  const fillList = () => createReplies(Array<string>(MAX_SAVED_REPLY_COUNT).fill('A'));

  test('a new reply is rejected', async () => {
    await fillList();

    await expect(createReplies(['B'])).rejects.toMatchObject({ code: 'saved_reply_limit' });
  });

  test('a reply can still be saved again', async () => {
    const replies = await fillList();

    expect(await business.api.putSavedReply(replies.at(-1))).toEqual({ savedReplies: replies });
  });
});

test('another workspace cannot overwrite a reply', async () => {
  const [reply] = await createReplies(['A']);
  const { api } = await server.createBusiness();

  await expect(api.putSavedReply({ ...reply, title: 'B' })).rejects.toMatchObject({ status: 409 });
  expect(await listTitles()).toEqual(['A']);
});

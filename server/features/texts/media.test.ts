import { LIMITS } from '@inbox/core/limits';
import type { TestBusiness } from '../../../test/support/test-business';
import { createNoisePng, createSolidPng } from '../../../test/support/test-images';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

async function sendFile(name: string, content: Buffer) {
  const { id } = await business.api.uploadFile({ name, content });
  await business.sendText('', { attachmentIds: [id] });
  return waitUntil(() => business.listSentTexts()[0].media[0]);
}

test('sends a small picture unchanged', async () => {
  const content = await createSolidPng();

  expect(await sendFile('tap.png', content)).toEqual({
    name: 'tap.png',
    contentType: 'image/png',
    content,
  });
});

test('scales a photo over 5 MB down to fit', async () => {
  const media = await sendFile('boiler.png', await createNoisePng(1600, 1200));

  expect(media.name).toBe('boiler.jpg');
  expect(media.content.length).toBeLessThan(LIMITS.textAttachmentBytes);
});

test('refuses another kind of file over 5 MB', async () => {
  await expect(
    sendFile('manual.bin', Buffer.alloc(LIMITS.textAttachmentBytes + 1)),
  ).rejects.toMatchObject({ status: 413, message: expect.stringContaining('5 MB') });
});

import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest, type ClientRequest, type IncomingMessage } from 'node:http';
import { MEGABYTE } from '@inbox/core/limits';
import { getFileUrl } from '@inbox/core/models/file-urls';
import type { TestBusiness } from '../../../test/support/test-business';
import { createSolidPng } from '../../../test/support/test-images';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';
import { deleteExpiredFiles } from '../../platform/files/file-store';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../platform/time';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

const uploadText = (text: string, id = randomUUID()) =>
  business.api.uploadFile({ id, name: 'notes.txt', content: Buffer.from(text) });

test('a download returns the uploaded bytes', async () => {
  const content = randomBytes(2.5 * MEGABYTE);
  const { url } = await business.api.uploadFile({ name: 'scan.bin', content });

  const response = await business.api.fetchPath(url);

  expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('a repeated upload returns the same file', async () => {
  const id = randomUUID();

  expect(await uploadText('abc', id)).toEqual(await uploadText('abc', id));
});

test.each([
  ['bytes=2-4', 206, '234'],
  ['bytes=-2', 206, '89'],
  ['bytes=7-', 206, '789'],
  ['bytes=20-', 416, expect.stringContaining('10 bytes')],
])('Range %s returns %i', async (range, status, text) => {
  const { url } = await uploadText('0123456789');

  const response = await business.api.fetchPath(url, { headers: { range } });

  expect([response.status, await response.text()]).toEqual([status, text]);
});

test('HTML is served as an inert download, whatever its name', async () => {
  const { url } = await business.api.uploadFile({
    name: 'a"\r\n.html',
    content: Buffer.from('<script>alert(1)</script>'),
  });

  const { headers } = await business.api.fetchPath(url);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff',
  });
});

test('an image is recognized by its content and gets a thumbnail', async () => {
  const { image } = await business.api.uploadFile({
    name: 'photo.pdf',
    content: await createSolidPng(),
  });

  const response = await business.api.fetchPath(getFileUrl(image!.thumbnailId));

  expect(response.headers.get('content-type')).toBe('image/jpeg');
});

test('another business cannot download the file', async () => {
  const { url } = await uploadText('private');
  const otherBusiness = await server.createBusiness();

  expect((await otherBusiness.api.fetchPath(url)).status).toBe(404);
});

describe('with 21 unfinished uploads of one business', () => {
  let requests: ClientRequest[];
  let firstResponse: IncomingMessage;

  function startUpload() {
    const request = httpRequest(`${server.origin}${getFileUrl(randomUUID())}`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${business.token}` },
    });
    request.write('First half');
    return request;
  }

  function dropConnections() {
    for (const request of requests) request.destroy();
  }

  beforeEach(async () => {
    requests = Array.from({ length: 21 }, startUpload);
    [firstResponse] = await Promise.any(requests.map((request) => once(request, 'response')));
  });

  afterEach(dropConnections);

  test('one is refused', () => {
    expect(firstResponse.statusCode).toBe(429);
  });

  test('another business can upload', async () => {
    business = await server.createBusiness();

    expect(await uploadText('abc')).toMatchObject({ size: 3 });
  });

  test('it can upload again once those connections are lost', async () => {
    dropConnections();

    expect(await waitUntil(() => uploadText('abc'))).toMatchObject({ size: 3 });
  });
});

test('only an upload that was never sent expires', async () => {
  const [sentFile, unsentFile] = [await uploadText('sent'), await uploadText('unsent')];
  await business.sendText('', { attachmentIds: [sentFile.id] });

  await deleteExpiredFiles(server.context.db, addMilliseconds(new Date(), 3 * DAY_MS));

  expect((await business.api.fetchPath(sentFile.url)).status).toBe(200);
  expect((await business.api.fetchPath(unsentFile.url)).status).toBe(404);
});

describe('a signed link', () => {
  let fileId: string;
  let link: string;

  beforeEach(async () => {
    fileId = (await uploadText('quote')).id;
    link = (await business.api.getFileLink({ id: fileId })).url;
  });

  test('works without a token', async () => {
    expect(await (await server.api.fetchPath(link)).text()).toBe('quote');
  });

  test('expires', async () => {
    server.clock.advanceBy(HOUR_MS);

    expect((await server.api.fetchPath(link)).status).toBe(403);
  });

  test('does not open another file', async () => {
    const otherFile = await uploadText('invoice');

    expect((await server.api.fetchPath(link.replace(fileId, otherFile.id))).status).toBe(403);
  });
});

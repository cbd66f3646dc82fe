import sharp from 'sharp';
import type { TestBusiness } from '../../../test/support/test-business';
import { createNoisePng, createSolidPng } from '../../../test/support/test-images';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

const CONTENT = { name: 'Rosa Diaz', text: 'Licensed and insured' };

async function saveLogo(content: Buffer) {
  const upload = await business.api.uploadFile({ name: 'logo.png', content });
  return business.api.updateSignature({ ...CONTENT, logoUploadId: upload.id });
}

const saveValidLogo = async () => saveLogo(await createSolidPng());

test('publishes the name and text in the change feed', async () => {
  const { sequence } = await business.api.getChanges();

  await business.api.updateSignature(CONTENT);

  const changes = await business.api.getChanges({ since: sequence });
  expect(changes.business?.signature).toMatchObject({ ...CONTENT, logoUrl: null });
});

test.each([
  ['png', 64, 64],
  ['jpeg', 1600, 900],
] as const)('resizes a %s of %d x %d to 200 px', async (format, width, height) => {
  const image = sharp(await createSolidPng(width, height));

  const { logoUrl } = await saveLogo(await image.toFormat(format).toBuffer());

  const response = await business.api.fetchPath(logoUrl!);
  const logo = sharp(Buffer.from(await response.arrayBuffer()));
  expect(await logo.metadata()).toMatchObject({ format: 'png', width: 200, height: 200 });
});

test.each([
  ['text', () => Promise.resolve(Buffer.from('not an image'))],
  [
    'GIF',
    async () =>
      sharp(await createSolidPng())
        .gif()
        .toBuffer(),
  ],
])('rejects a %s file named logo.png', async (_, createContent) => {
  await expect(saveLogo(await createContent())).rejects.toMatchObject({
    field: 'logoUploadId',
    message: expect.stringContaining('PNG or JPEG'),
  });
});

test('rejects a logo over 2 MB', async () => {
  const noise = await createNoisePng(1000, 1000);

  await expect(saveLogo(noise)).rejects.toThrow('up to 2 MB');
});

test('rejects the upload of another workspace', async () => {
  const { api } = await server.createBusiness();
  const content = await createSolidPng();
  const upload = await api.uploadFile({ name: 'logo.png', content });

  const request = business.api.updateSignature({ ...CONTENT, logoUploadId: upload.id });

  await expect(request).rejects.toMatchObject({ status: 400, field: 'logoUploadId' });
});

test('rejects a text over 300 characters', async () => {
  const request = business.api.updateSignature({ ...CONTENT, text: 'a'.repeat(301) });

  await expect(request).rejects.toMatchObject({ status: 400, field: 'text' });
});

test('keeps the logo if logoUploadId is omitted', async () => {
  const { logoUrl } = await saveValidLogo();

  expect(await business.api.updateSignature(CONTENT)).toMatchObject({ logoUrl });
});

test('removing the logo deletes its file', async () => {
  const { logoUrl } = await saveValidLogo();

  const signature = await business.api.updateSignature({ ...CONTENT, logoUploadId: null });

  expect(signature.logoUrl).toBeNull();
  expect((await business.api.fetchPath(logoUrl!)).status).toBe(404);
});

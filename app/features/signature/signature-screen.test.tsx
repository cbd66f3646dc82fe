import { randomUUID } from 'node:crypto';
import { getFileUrl } from '@inbox/core/models/file-urls';
import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { renderScreen, startBackend } from '../../../test/app/render-app';
import { fillField, findTab, pressButton } from '../../../test/app/user-actions';
import type { FakeBackend } from '../../../test/stand-ins/fake-backend';
import { buildBusiness } from '../../../test/stand-ins/model-builders';

const mockImage = { saveAsync: jest.fn(async () => ({ uri: 'file:///logo.png', base64: 'AAAA' })) };
const mockContext = { resize: jest.fn(), renderAsync: jest.fn(async () => mockImage) };

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png' },
  ImageManipulator: { manipulate: () => mockContext },
}));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///photo.heic', width: 3024, height: 3024 }],
  })),
}));

const setPhotoAccess = (granted: boolean) =>
  (requestMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ granted });

let backend: FakeBackend;

async function openSignature(logoUrl: string | null = null) {
  const signature = { ...buildBusiness().signature, logoUrl };
  setPhotoAccess(true);
  backend = await startBackend({ business: { signature } });
  backend.handle('updateSignature', () => signature);
  await renderScreen(backend, 'Signature');
}

async function saveSignature() {
  await pressButton('Save');
  await findTab('Inbox');
  return backend.listRequests('updateSignature')[0];
}

test('opening the screen does not ask for photo access', async () => {
  await openSignature();

  await screen.findByText('Choose a logo');
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('denied photo access links to Settings on iOS, and is not needed on Android', async () => {
  await openSignature();
  setPhotoAccess(false);

  await pressButton('Choose a logo');

  const expectedLabel = Platform.OS === 'ios' ? 'Open Settings' : 'Change logo';
  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('a large HEIC photo is cropped square and converted to a small PNG', async () => {
  await openSignature();

  await pressButton('Choose a logo');

  await screen.findByText('Change logo');
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ allowsEditing: true, aspect: [1, 1] });
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 400 });
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});

test('Save uploads the chosen logo', async () => {
  await openSignature();
  await pressButton('Choose a logo');
  await screen.findByText('Change logo');

  const { logoUploadId } = await saveSignature();

  expect([...backend.uploads.keys()]).toEqual([logoUploadId]);
});

test('a photo that cannot be decoded is reported', async () => {
  await openSignature();
  mockContext.renderAsync.mockRejectedValueOnce(new Error('Could not decode the image'));

  await pressButton('Choose a logo');

  expect(await screen.findByText(/isn’t a picture we can open/)).toBeOnTheScreen();
});

test('editing the text keeps the stored logo', async () => {
  await openSignature(getFileUrl(randomUUID()));

  await fillField('Signature text', 'Licensed');

  expect(await saveSignature()).toEqual({ name: 'Acme Plumbing', text: 'Licensed' });
});

test('the logo can be removed', async () => {
  await openSignature(getFileUrl(randomUUID()));

  await pressButton('Remove logo');

  expect(await saveSignature()).toMatchObject({ logoUploadId: null });
});

test('the preview follows unsaved changes', async () => {
  await openSignature();

  await pressButton('Choose a logo');
  await fillField('Signature text', 'Licensed');

  await waitFor(() =>
    expect(screen.getByLabelText('Email preview').props.source.html).toMatch(
      /base64,AAAA.*Licensed/,
    ),
  );
});
